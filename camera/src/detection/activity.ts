import type { DetectionType } from '@homecam/protocol'

/** A detection within the toggles and the schedule, whatever the cooldown and the alert switch. */
export interface Activity {
  channel: number
  type: DetectionType
  /** On the camera's clock. */
  at: number
}
