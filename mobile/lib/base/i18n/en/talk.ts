export const talk = {
  talk: 'Talk',
  call: 'Call',
  noSpeaker: 'No speaker',
  connecting: 'Connecting…',
  active: { hold: 'Talking', toggle: 'Stop talking', call: 'End call' },
  microphoneOn: 'Microphone on',
  openSettings: 'Open Settings',
  problems: {
    denied: 'Talk needs the microphone. Allow it for Home Camera in Settings.',
    deniedInBrowser:
      'Talk needs the microphone. Allow it in this site’s settings, from the icon beside the address.',
    insecure: 'Talk needs HTTPS. Browsers give no microphone to a plain HTTP address.',
    no_microphone: 'The microphone is missing, or another app is using it.',
    busy: 'Device is in a call',
    no_speaker: 'Talk is off: neither this camera nor its computer has a speaker to use.',
    failed: 'The device could not play your voice. Check its speaker and try again.',
    interrupted: 'The doorbell rang, so the microphone was turned off.',
    unanswered: 'The device did not answer, so the microphone was turned off.',
  },
}
