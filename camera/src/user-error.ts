export { isDiskFull } from '@homecam/protocol/disk'
export { UserError } from '@homecam/protocol/user-error'
