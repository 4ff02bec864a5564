export { startServer, type Server, type ServerOptions } from './server'
export type { Mail } from './mail/mailer'
export { createInvitationIn } from './operator'
