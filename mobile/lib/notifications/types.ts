/** `askable`: the system would show its prompt. `refused`: only its settings can change that. */
export type NotificationStatus = 'allowed' | 'askable' | 'refused' | 'unavailable'

export interface SystemPermission {
  read(): Promise<NotificationStatus>
  ask(): Promise<unknown>
  /** A page cannot open its browser's settings. */
  openSettings?(): Promise<void>
}
