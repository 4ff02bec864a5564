export const auth = {
  taglines: {
    signIn: 'Your cameras and doorbells, on your own server.',
    signUp: 'One account for the household. Each phone signs in to it.',
    code: 'Sign in with a one-time code, sent by e-mail.',
    reset: 'Choose a new password with a code, sent by e-mail.',
  },
  server: 'Server address',
  serverHint: 'The address that your server prints when it starts.',
  serverProblems: {
    malformed: 'Enter an address like 192.168.1.20:8080 or https://home.example.com.',
    insecure: 'Outside your home network, the address must start with https://.',
  },
  localNetwork:
    'If your server is on this Wi-Fi, check that Local Network is turned on for Home Camera in Settings.',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{limit}} characters.',
  reveal: 'Show characters',
  conceal: 'Hide characters',
  invitation: 'Invitation code',
  invitationHint: 'Your server prints it when it first starts.',
  newPassword: 'New password',
  code: 'Code',
  codeSent: 'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes.',
  codeRenewed:
    'If {{email}} has an account, a new code is on its way. Earlier ones no longer work.',
  codeHints: {
    smtp: "No mail? Look in your spam folder. If it could not be sent, the server's log says why.",
    outbox: 'This server sends no mail. It keeps the code in its outbox folder.',
  },
  codeLength: 'A code has {{digits}} digits.',
  newCode: 'Get a new code',
  submit: {
    signIn: 'Sign in',
    signUp: 'Sign up',
    askForCode: 'Send code',
    code: 'Sign in',
    reset: 'Set password',
  },
  ways: {
    signIn: 'Back to sign-in',
    signUp: 'Create an account',
    code: 'Use a one-time code',
    reset: 'Forgot password?',
  },
  notifications: {
    title: 'Notifications',
    allowed: 'Allowed',
    askable: 'Not allowed yet',
    refused: 'Blocked',
    unavailable: 'Not available here',
    ask: 'Allow notifications',
    browserSettings: "Allow them in your browser's settings for this site.",
    needsHttps: 'A browser must support them, and reach your server over HTTPS.',
  },
  deletion: {
    open: 'Delete account',
    title: 'Delete this account?',
    message:
      "Its devices, settings and alerts are deleted from the server, and every phone is signed out. This can't be undone.",
    captures: 'Its captures on this phone are deleted too. Save them first to keep them.',
    confirm: 'Delete for good',
    asked: 'Waiting for the server to confirm the deletion…',
    unconfirmed:
      'It is not known yet whether the account was deleted. Its captures stay on this phone until the server confirms it.',
    done: 'The account was deleted.',
  },
  left: {
    title: 'Captures of earlier sign-ins',
    unknownAccount: 'Unknown account',
    locked:
      'Sign in to this account to see these captures. To save or delete them without it, enter the password that was last used on this phone.',
    unlocked: 'Unlocked. You can save or delete these captures now.',
    noPassword:
      'Sign in to this account to see or save these captures. This phone knows no password for it, so without a sign-in they can only be deleted.',
    password: 'Password of this account',
    unlock: 'Unlock',
    wrong: 'That is not the password that was last used here.',
    paused: 'Too many tries. Wait a minute.',
    unprotected:
      'This phone does not know your password. Once this sign-in ends, anyone holding it can delete your captures, and only a new sign-in can save them.',
    protect: 'Protect with my password',
    protected: 'Your captures are protected',
  },
  account: {
    signedInAs: 'Signed in as',
    name: 'Display name',
    saveName: 'Save name',
    nameSaved: 'Name saved',
    language: 'Language',
    server: 'Server',
    connected: 'Connected',
    unreachable: 'Unreachable',
    version: 'Home Camera {{version}}',
    signOut: 'Sign out',
    signOutAnyway: 'Sign out anyway',
    waitingTitle: 'Captures are still on a camera',
    waiting_one:
      '1 capture has not reached this phone yet. Stay signed in until it has arrived, or it may be lost.',
    waiting_other:
      '{{count}} captures have not reached this phone yet. Stay signed in until they have arrived, or they may be lost.',
  },
} as const
