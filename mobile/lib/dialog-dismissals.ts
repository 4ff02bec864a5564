import { Emitter } from '@homecam/protocol'

/** Cancels every open dialog and sheet, which would otherwise cover a screen opened from outside. */
export const dialogDismissals = new Emitter()
