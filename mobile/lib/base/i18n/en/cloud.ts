export const cloud = {
  title: 'Cloud plan',
  active: 'Save clips to the cloud',
  onHint: 'Each detection or ring is saved, encrypted, on your server.',
  offHint:
    'No new clips are saved, nor any that the device has yet to send. Earlier ones stay until their time is up.',
  keep: 'Keep clips for',
  keepHint: 'Older clips are deleted each night.',
  days: '{{days}} days',
  usage: 'Your devices use {{used}} of {{quota}}.',
  full: 'Cloud storage could not hold {{days}} days, so the oldest clips were deleted early.',
  tooSmall: 'Cloud storage cannot hold {{days}} days. At this rate it has room for {{length}}.',
  shorten: {
    question: 'Keep clips for only {{days}} days?',
    warning: "This device's clips that are older than {{days}} days are deleted for good tonight.",
    confirm: 'Delete older clips',
  },
  notLoaded: 'The cloud plan could not be loaded. {{cause}}',
} as const
