import { z } from 'zod'
import {
  channelIndexSchema,
  channelStatusSchema,
  orientationSchema,
  type ChannelStatus,
} from './device'
import { ptzCommandSchema, ptzFaultSchema } from './ptz'
import { hangUpSchema, talkRequestSchema, talkStatusSchema } from './talk'

/** Both sides create these data channels by id, which saves a round trip. */
export const CONTROL_CHANNEL = { label: 'control', id: 0 } as const
export const FILES_CHANNEL = { label: 'files', id: 1 } as const

export const MAX_SDP_LENGTH = 32_000
export const sdpSchema = z.string().max(MAX_SDP_LENGTH)

export const qualitySchema = z.enum(['hd', 'sd'])
export type Quality = z.infer<typeof qualitySchema>

/** What the camera can send. `vp8` is SD for a viewer that cannot decode H.264. */
export const renditionSchema = z.enum(['hd', 'sd', 'vp8'])
export type Rendition = z.infer<typeof renditionSchema>

export const playRequestSchema = z.object({
  channel: channelIndexSchema,
  rendition: renditionSchema,
})
export type PlayRequest = z.infer<typeof playRequestSchema>

export const viewerMessageSchema = z.discriminatedUnion('type', [
  playRequestSchema.extend({ type: z.literal('play') }),
  z.object({ type: z.literal('pause') }),
  /** The one message that has no `type`. */
  ptzCommandSchema.extend({ type: z.undefined().optional() }),
  z.object({ type: z.literal('ping'), sentAt: z.number() }),
  /** Turns sound and voice on or off, by the direction of its audio section. */
  z.object({ type: z.literal('offer'), sdp: sdpSchema }),
  talkRequestSchema,
  hangUpSchema,
])
export type ViewerMessage = z.infer<typeof viewerMessageSchema>

/** The turn that is left to the app, because the viewer did not offer RTP's orientation extension. */
const turn = orientationSchema.shape.rotation.optional()

/** Goes with a channel's first frame, so a source that gives none starts nothing. */
export const streamStartSchema = z.object({
  channel: channelIndexSchema,
  turn,
  /** How many frames from the buffer come before the live one. */
  replayed: z.int().min(0),
})
export type StreamStart = z.infer<typeof streamStartSchema>

export const streamReportSchema = z.object({
  channel: channelIndexSchema,
  source: channelStatusSchema,
  /** Null until the first frame is on its way. */
  rendition: renditionSchema.nullable(),
  /** HD was asked for, and the link cannot carry it. */
  slowLink: z.boolean(),
  /** From a frame's time on the camera's clock to its arrival at the viewer. */
  lagMs: z.number(),
  turn,
  /** Absent until the camera knows. */
  hasSpeaker: z.boolean().optional(),
})
export type StreamReport = z.infer<typeof streamReportSchema>

export const commandRefusalSchema = z.object({
  message: z.string(),
  reason: z.enum(['no_channel', 'too_many', 'invalid']),
  /** The one that the device does not have. */
  channel: channelIndexSchema.optional(),
})
export type CommandRefusal = z.infer<typeof commandRefusalSchema>

export const cameraMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pong'), sentAt: z.number(), now: z.number() }),
  z.object({ type: z.literal('answer'), sdp: sdpSchema }),
  streamStartSchema.extend({ type: z.literal('started') }),
  /** Asks a quiet viewer for a ping. A phone's timers stop in the background, its events do not. */
  z.object({ type: z.literal('probe') }),
  streamReportSchema.extend({ type: z.literal('report') }),
  z.object({ type: z.literal('ptz_refused'), fault: ptzFaultSchema }),
  talkStatusSchema,
  commandRefusalSchema.extend({ type: z.literal('refused') }),
])
export type CameraMessage = z.infer<typeof cameraMessageSchema>

/** A device that names no channels is taken at its word that it is online. */
export function hasPicture(channels: ChannelStatus[]) {
  return channels.length === 0 || channels.some(({ fault, size }) => !fault && size)
}

export function firstFault(channels: ChannelStatus[]) {
  return channels.find(({ fault }) => fault)?.fault ?? null
}
