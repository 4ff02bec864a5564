import type { IceServer } from '@homecam/protocol'

/** Carries video between a phone and a camera that cannot reach each other. */
export interface Relay {
  forApp(sessionId: string): IceServer[]
  /** `address` is where the device's socket comes from. */
  forDevice(deviceId: string, address: string): IceServer[]
  close(): Promise<void>
}

/** Viewers and devices then connect directly. No public STUN server is ever named. */
export const noRelay: Relay = { forApp: () => [], forDevice: () => [], close: async () => {} }
