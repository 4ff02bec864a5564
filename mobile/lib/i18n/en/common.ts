export const common = {
  appName: 'Home Camera',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Try again',
  loading: 'Loading',
  justNow: 'just now',
  offline: "Can't reach your server. Showing what was last seen.",
  tabs: { devices: 'Devices', alerts: 'Alerts', gallery: 'Gallery', account: 'Account' },
  bytes: {
    b: '{{value}} B',
    kb: '{{value}} kB',
    mb: '{{value}} MB',
    gb: '{{value}} GB',
    tb: '{{value}} TB',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This link leads to no screen of the app.',
    action: 'Go to Devices',
  },
  alerts: {
    title: 'No alerts',
    message: 'This version does not raise alerts. Open a device to see what is happening now.',
  },
  errors: {
    timeout: 'The server is taking too long to answer.',
    unreachable: "Can't reach the server. Check your connection.",
    bad_reply: "The server's answer was not understood. Check that it is a Home Camera server.",
    signed_out: 'Your sign-in has ended. Sign in again.',
    unknown: 'Something went wrong.',
  },
} as const
