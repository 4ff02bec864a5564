import { z } from 'zod'

/** A held direction is sent again this often. */
export const PTZ_REPEAT_MS = 300

export const ptzCommandSchema = z.object({
  cmd: z.literal('ptz'),
  /** As the viewer sees the picture, after its rotation and flip. */
  dir: z.enum(['up', 'down', 'left', 'right', 'stop', 'home']),
  speed: z.int().min(1).max(3),
})
export type PtzCommand = z.infer<typeof ptzCommandSchema>
export type PtzDirection = Exclude<PtzCommand['dir'], 'stop' | 'home'>

export const ptzFaultSchema = z.enum(['cannot_turn', 'no_home', 'failed'])
export type PtzFault = z.infer<typeof ptzFaultSchema>
