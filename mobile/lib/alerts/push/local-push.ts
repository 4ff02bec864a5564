import { Emitter, type Push } from '@homecam/protocol'
import type { PushService } from './service'

export const LOCAL_PUSH_TOKEN = 'local-push-token'

/** For tests, which emit the pushes themselves. */
export class LocalPush implements PushService {
  readonly received = new Emitter<Push>()
  readonly opened = new Emitter<Push>()

  register = async () => LOCAL_PUSH_TOKEN
  onReceive = this.received.on
  onOpen = this.opened.on
}
