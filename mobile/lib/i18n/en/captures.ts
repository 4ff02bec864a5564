export const captures = {
  cap: 'Recording stopped at the 10-minute limit. The clip is kept.',
  abandoned: 'Recording stopped after a minute out of touch with {{device}}. The clip is kept.',
  store_full: 'Recording stopped because {{device}} ran out of space. The clip is kept.',
  interrupted: '{{device}} could not finish the capture. Whatever it made is kept.',
  low_storage: 'Recording stopped because less than 200 MB is free here. The clip is kept.',
  write_failed:
    'Could not save all of the capture. Free up some space, and the rest will come from {{device}}, which keeps it for 7 days.',
  not_started: 'Nothing was captured, because storage here is full. Free up some space.',
  no_picture: 'Nothing was captured, because {{device}} has no picture right now.',
  too_late: 'Nothing was captured, because your tap reached {{device}} too late.',
  no_room:
    'Nothing was captured, because {{device}} is out of space. Let the captures still on it finish, or delete them.',
  busy: '{{device}} is busy with other captures. Try again in a moment.',
  gone: '{{device}} no longer has a capture that had not fully arrived.',
  removed: '{{device}} was removed. What had arrived of its capture is in the gallery.',
  stoppedBy: {
    cap: 'The recording stopped at the 10-minute limit.',
    abandoned: 'The recording stopped after a minute out of touch with the camera.',
    store_full: 'The recording stopped because the camera ran out of space.',
    interrupted: 'The recording stopped because the camera was interrupted.',
    low_storage: 'The recording stopped because less than 200 MB was free here.',
    write_failed: 'The recording stopped because it could not be written to storage here.',
    app_closed: 'The recording stopped because the app was closed.',
  },
} as const
