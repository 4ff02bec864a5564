import { z } from 'zod'
import { scheduleSchema } from './schedule'

export const MIN_SENSITIVITY = 1
export const MAX_SENSITIVITY = 5
export const MAX_COOLDOWN_SEC = 3600
const DEFAULT_COOLDOWN_SEC = 60

export const detectionTypeSchema = z.enum(['motion', 'human', 'face', 'crying'])
export type DetectionType = z.infer<typeof detectionTypeSchema>

export const settingsSchema = z.object({
  motion: z.boolean(),
  human: z.boolean(),
  face: z.boolean(),
  crying: z.boolean(),
  sensitivity: z.int().min(MIN_SENSITIVITY).max(MAX_SENSITIVITY),
  alertsEnabled: z.boolean(),
  schedule: scheduleSchema,
  cooldownSec: z.int().min(0).max(MAX_COOLDOWN_SEC).default(DEFAULT_COOLDOWN_SEC),
})
export type Settings = z.infer<typeof settingsSchema>

/** The body of `PUT /devices/:id/settings`. */
export const settingsSaveSchema = settingsSchema.extend({
  /** What the edit started from. If the settings have changed since, the save is refused. */
  replaces: settingsSchema.optional(),
})

export const detectionSettingsSchema = settingsSchema.extend({ deviceId: z.uuid() })
export type DetectionSettings = z.infer<typeof detectionSettingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  motion: true,
  human: true,
  face: false,
  crying: false,
  sensitivity: 3,
  alertsEnabled: true,
  schedule: [],
  cooldownSec: DEFAULT_COOLDOWN_SEC,
}
