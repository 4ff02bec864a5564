export const ptz = {
  pad: 'Pan and tilt',
  turn: { up: 'Tilt up', down: 'Tilt down', left: 'Pan left', right: 'Pan right' },
  home: 'Return home',
  faults: {
    cannot_turn: "This camera can't turn. It needs an ONVIF source with pan and tilt.",
    no_home: "This camera has no home position. Set one in the camera's own settings.",
    failed: "The camera didn't take the command. Try again.",
  },
}
