export { UserError } from '@homecam/protocol'
