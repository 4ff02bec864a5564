export { createInvitationIn, startServer, type Server, type ServerOptions } from './server'
