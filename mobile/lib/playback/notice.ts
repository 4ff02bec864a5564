import type { Device } from '@homecam/protocol'
import { cardProblem, type Problem, type Source, type Span } from './footage'
import type { PlayheadState } from './playhead'
import { covers, isRecorded, overlapping } from './spans'
import { eventSegments } from './timeline'

/** A clip is uploaded only once it has ended. The card is some seconds behind at most. */
const AWAITED_MS = { cloud: 3 * 60_000, card: 20_000 }

/** What a source has told of the day that is shown, and of the next. */
export interface Listing {
  /** Undefined until the day is listed. */
  spans?: Span[]
  listedAt: number
  hasNextDay: boolean
  /** Why the latest attempt to list it failed. */
  problem?: Problem
}

export const UNLISTED: Listing = { listedAt: 0, hasNextDay: false }

export interface Sources extends Record<Source, Listing> {
  phoneOffline: boolean
  device: Pick<Device, 'status' | 'cardState' | 'lastSeenAt'>
  /** Undefined until the server has told. */
  planActive?: boolean
  /** The source that the user chose, or that has begun to play. */
  chosen?: Source
  /** The event that Playback was opened for. */
  openedFor?: number
  day: Span
}

export interface Known extends Sources {
  filtered: boolean
  /** Those that pass the filter, in order. Undefined until the server has told. */
  events?: number[]
  /** The plan or the events were asked for in vain. */
  serverFailed: boolean
  playhead: Pick<PlayheadState, 'phase' | 'at' | 'event' | 'problem'>
}

export type Notice =
  | Problem
  | 'loading'
  | 'ended'
  | 'no_plan'
  | 'being_made'
  | 'no_recordings'
  | 'not_recorded'
  | 'no_events'
  | 'events_not_recorded'

/** Why there is no moving picture. Nothing while there is one. */
export function noticeFor(known: Known): Notice | undefined {
  const source = sourceFor(known)
  const obstacle = obstacleTo(source ?? 'cloud', known)
  if (obstacle || !source) return obstacle ?? 'loading'
  const { phase, at, problem } = known.playhead
  if (phase === 'shown') return undefined
  if (phase === 'loading') return 'loading'
  if (phase === 'failed') return problem
  const listing = known[source]
  if (listing.problem || !listing.spans) return listing.problem ?? 'loading'
  if (phase === 'waiting') return whyNothingPlays(known, source, listing.spans)
  const isCaughtUp = source === 'card' && listing.listedAt - at < AWAITED_MS.card
  return isCaughtUp || !listing.hasNextDay ? 'loading' : 'ended'
}

/** Where the footage is, or else where it would be. Undefined until that is known. */
export function sourceFor(known: Sources): Source | undefined {
  const { chosen, cloud, card, device, openedFor, day } = known
  if (chosen) return chosen
  if (device.cardState === 'none') return 'cloud'
  if (!cloud.spans && !cloud.problem) return undefined
  const clips = cloud.spans ?? []
  const inCloud =
    openedFor === undefined ? overlapping(clips, day).length > 0 : isRecorded(clips, openedFor)
  if (inCloud) return 'cloud'
  if (!cardProblem(device) && !card.problem) return 'card'
  const isClipDue = isBeingMade(known, openedFor) && card.problem !== 'device_silent'
  return cloud.problem || isClipDue ? 'cloud' : 'card'
}

/** What rules a source out, whatever it holds. */
export function obstacleTo(source: Source, known: Pick<Sources, 'phoneOffline' | 'device'>) {
  if (known.phoneOffline) return 'phone_offline'
  return source === 'card' ? cardProblem(known.device) : undefined
}

function whyNothingPlays(known: Known, source: Source, recorded: Span[]): Notice {
  const { day, filtered, events, playhead } = known
  if (filtered && !events) return untold(known)
  const event = !filtered || events!.includes(playhead.event!) ? playhead.event : undefined
  const playable = filtered ? eventSegments(recorded, events!, source) : recorded
  const isAboutToPlay =
    event === undefined ? overlapping(playable, day).length > 0 : isRecorded(recorded, event)
  if (isAboutToPlay) return 'loading'

  const isDayEmpty = overlapping(recorded, day).length === 0
  const wanted = event ?? (filtered ? events!.filter((at) => covers(day, at)).pop() : undefined)
  if (filtered && wanted === undefined && !isDayEmpty) return 'no_events'
  const cause = source === 'cloud' ? whyNoClip(known, wanted) : whyNotOnCard(known, wanted)
  if (cause) return cause
  if (isDayEmpty) return 'no_recordings'
  return event === undefined ? 'events_not_recorded' : 'not_recorded'
}

function whyNoClip(known: Known, event: number | undefined) {
  const { planActive, device } = known
  if (planActive === undefined) return untold(known)
  if (!planActive) return 'no_plan'
  if (isBeingMade(known, event)) return 'being_made'
  const mayBeUnsent =
    event !== undefined && Date.parse(device.lastSeenAt) - event < AWAITED_MS.cloud
  return device.status !== 'online' && mayBeUnsent ? 'device_offline' : undefined
}

function whyNotOnCard({ card }: Known, event: number | undefined) {
  return event !== undefined && card.listedAt - event < AWAITED_MS.card ? 'loading' : undefined
}

/** True also while the plan is not known, since it may be on. */
function isBeingMade({ planActive, device, cloud }: Sources, event: number | undefined) {
  if (event === undefined || planActive === false || device.status !== 'online') return false
  return cloud.listedAt - event < AWAITED_MS.cloud
}

function untold({ serverFailed }: Known) {
  return serverFailed ? 'unreachable' : 'loading'
}
