import { serverLine } from '@/lib/api/server-line'
import { SocketPush } from './socket-push'
import type { PushService } from './types'

export const pushService: PushService = new SocketPush(serverLine.messages)
