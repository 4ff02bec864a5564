export { UserError } from '@homecam/protocol/user-error'
