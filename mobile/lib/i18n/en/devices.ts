export const devices = {
  types: {
    camera: 'Camera',
    ptz_camera: 'Pan-tilt camera',
    doorbell: 'Doorbell',
    recorder: 'Recorder',
  },
  faults: {
    wrong_password: 'The camera refused the password',
    wrong_path: 'The camera has no stream at that path',
    unreachable: "Nothing answers at the camera's address",
    missing: 'The video source is missing',
    not_video: 'The source is not video',
    silent: 'The camera has stopped sending video',
    failed: 'The video could not be read',
  },
  online: 'Online',
  offline: 'Offline',
  lastSeen: 'Last seen {{when}}',
  battery: 'Battery {{percent}}%',
} as const
