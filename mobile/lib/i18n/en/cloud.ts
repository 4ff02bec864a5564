export const cloud = {
  title: 'Cloud plan',
  active: 'Save clips to the cloud',
  onHint: 'Each detection or ring is saved, encrypted, on your server.',
  offHint: 'No new clips are saved. Earlier ones stay until their time is up.',
  keep: 'Keep clips for',
  keepHint: 'Older clips are deleted each night.',
  days: '{{days}} days',
  usage: 'Your devices use {{used}} of {{quota}}.',
  full: 'Cloud storage filled up, so the oldest clips were deleted early.',
  notLoaded: 'The cloud plan could not be loaded. {{cause}}',
} as const
