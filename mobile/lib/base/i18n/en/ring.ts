export const ring = {
  answer: 'Answer',
  decline: 'Decline',
  snapshot: 'Who rang',
  answeredElsewhere: 'Answered on another phone.',
  over: 'The doorbell is no longer ringing.',
  pressedInCall: 'The doorbell was pressed.',
  channels: { alerts: 'Alerts', rings: 'Doorbell' },
  alerts: {
    motion: 'Motion detected',
    human: 'Person detected',
    face: 'Face detected',
    crying: 'Crying detected',
    doorbell_ring: 'Someone is at the door',
    missed_call: 'Missed call',
    offline: 'Went offline',
  },
}
