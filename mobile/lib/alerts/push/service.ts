import {
  Emitter,
  pushSchema,
  type Push,
  type ServerToApp,
  type Unsubscribe,
} from '@homecam/protocol'
import { serverLine } from '@/lib/base/api/server-line'
import { i18n } from '@/lib/base/i18n'
import { newId } from '@/lib/base/new-id'
import { notifier } from '@/lib/platform/notifications'
import type { Notice } from '@/lib/platform/notifications/types'
import { storage } from '@/lib/platform/storage'

export interface PushService {
  /** Resolves to the token for the server. It needs no permission. */
  register(): Promise<string>
  onReceive(handler: (push: Push) => void): Unsubscribe
  /** The user has opened the push's notification. */
  onOpen(handler: (push: Push) => void): Unsubscribe
}

const TOKEN_KEY = 'push.token'

/** Pushes come on the server's socket, and are raised as local notifications. */
export class SocketPush implements PushService {
  private received = new Emitter<Push>()
  /** By device. A ring comes again with its snapshot, and at each reconnection. */
  private lastPresses = new Map<string, string>()

  constructor(messages: Emitter<ServerToApp>) {
    messages.on((message) => {
      if (isPush(message)) this.receive(message)
    })
  }

  async register() {
    const token = storage.getString(TOKEN_KEY) ?? newId()
    storage.set(TOKEN_KEY, token)
    return token
  }

  onReceive = this.received.on

  onOpen(handler: (push: Push) => void) {
    return notifier.onOpen((data) => {
      const { data: push } = pushSchema.safeParse(data)
      if (push) handler(push)
    })
  }

  private receive(push: Push) {
    const notice = this.noticeOf(push)
    if (notice) {
      const channelName = i18n.t(`ring.channels.${notice.channel}`)
      notifier.show({ ...notice, channelName, data: push }).catch(console.warn)
    }
    this.received.emit(push)
  }

  private noticeOf(push: Push): Omit<Notice, 'channelName' | 'data'> | undefined {
    if (push.type === 'alert') {
      const { id, type, deviceName } = push.alert
      if (type === 'doorbell_ring') return undefined
      return { id, channel: 'alerts', title: deviceName, body: i18n.t(`ring.alerts.${type}`) }
    }
    if (push.type !== 'ring') return undefined
    const { id, deviceId, deviceName, pressedAt } = push.ring
    if (this.lastPresses.get(deviceId) === pressedAt) return undefined
    this.lastPresses.set(deviceId, pressedAt)
    return { id, channel: 'rings', title: deviceName, body: i18n.t('ring.alerts.doorbell_ring') }
  }
}

function isPush(message: ServerToApp): message is Push {
  return pushSchema.options.some(({ shape }) => shape.type.value === message.type)
}

export const pushService: PushService = new SocketPush(serverLine.messages)
