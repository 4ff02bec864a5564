import type { Unsubscribe } from '@homecam/protocol'

/** `askable`: the system would show its prompt. `refused`: only its settings can change that. */
export type NotificationStatus = 'allowed' | 'askable' | 'refused' | 'unavailable'

export interface SystemPermission {
  read(): Promise<NotificationStatus>
  ask(alertsChannelName: string): Promise<unknown>
  /** A page cannot open its browser's settings. */
  openSettings?(): Promise<void>
}

export interface Notice {
  id: string
  channel: 'alerts' | 'rings'
  /** What Android's settings call the channel. */
  channelName: string
  title: string
  body: string
  /** Comes back when the notification is opened. */
  data: Record<string, unknown>
}

export interface Notifier {
  /** Does nothing without permission. */
  show(notice: Notice): Promise<void>
  dismiss(id: string): Promise<void>
  dismissAll(): Promise<void>
  /** Also tells of a notification that started the app. */
  onOpen(listener: (data: unknown) => void): Unsubscribe
}
