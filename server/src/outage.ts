import { UserError } from '@homecam/protocol'

/** A database or store elsewhere cannot be used just now. A write may or may not have been made. */
export class StorageOutage extends UserError {}
