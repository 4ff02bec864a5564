export const card = {
  hints: {
    none: 'Start the device with a card to record all the time.',
    ok: 'Records all the time. When it is full, the oldest recordings make room.',
    full: 'Still recording. The oldest recordings make room for new ones.',
    error:
      'Not recording. Check that the card is in place, can be written to and has space. If it is gone for good, Format starts a new one.',
  },
  crowded:
    "The card's disk is full, so the card holds only {{length}}. Free some room on that disk, or give this device its own.",
  diskFull: "The card's disk is full. Free some room on it, or give this device its own.",
  offline: 'The card can be played or formatted once the device is online.',
  format: 'Format card',
  question: 'Format the card of {{name}}?',
  warning:
    'All your recordings on the card are deleted for good. Other files on it, cloud clips and your gallery stay.',
  confirm: 'Delete recordings',
  formatted: 'Card formatted',
  unanswered:
    "The device didn't answer, so it is not known whether the card was formatted. Playback shows what is on it.",
  notFormatted: "The card couldn't be formatted. Check that it is in place and can be written to.",
}
