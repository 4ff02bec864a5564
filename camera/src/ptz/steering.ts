import { UserError, type PtzCommand, type PtzFault } from '@homecam/protocol'
import type { Channel } from '../media/channel'
import type { Driver, PanTilt } from './pan-tilt'

/** One viewer's hold on the channel that it watches. */
export class Steering implements Driver {
  private steered?: PanTilt

  constructor(readonly refused: (fault: PtzFault) => void) {}

  obey(command: PtzCommand, watched: Channel | undefined) {
    if (command.dir === 'stop') return this.letGo()
    if (!watched) throw new UserError('Pan-tilt needs a picture that is playing')
    if (watched.panTilt !== this.steered) this.letGo()
    this.steered = watched.panTilt
    this.steered.steer(command, this)
  }

  letGo() {
    this.steered?.release(this)
  }
}
