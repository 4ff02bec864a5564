import { UserError, type PtzCommand, type PtzFault } from '@homecam/protocol'
import type { Channel } from '../media/channel'
import type { Driver, PanTilt } from '../ptz/pan-tilt'

/** One viewer's hold on the channel that it watches. */
export class PtzControl implements Driver {
  private steered?: PanTilt

  constructor(readonly refused: (fault: PtzFault) => void) {}

  handle(command: PtzCommand, watched: Channel | undefined) {
    if (command.dir === 'stop') return this.release()
    if (!watched) throw new UserError('Pan-tilt needs a picture that is playing')
    if (watched.panTilt !== this.steered) this.release()
    this.steered = watched.panTilt
    this.steered.steer(command, this)
  }

  release() {
    this.steered?.release(this)
  }
}
