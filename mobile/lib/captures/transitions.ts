import {
  captureRefusalSchema,
  type CaptureRefusal,
  type CaptureStatus,
  type PhoneCaptureMessage,
} from '@homecam/protocol'
import type { StopReason } from '@/lib/gallery/media'
import {
  isReceiving,
  needsCamera,
  recordingStateOf,
  stopAtOf,
  type Capture,
  type CaptureNotice,
  type Ended,
  type Ending,
  type FileState,
  type Receiving,
} from './capture'
import type { TransferLimits } from './environment'

/** The camera's word that the cap is reached may take this long. */
const CAP_GRACE_MS = 2000
const MAX_RETRY_DOUBLINGS = 6

export type Outcome = Ending['state'] | 'empty'

export type CaptureEvent =
  // From the user and the app
  | { type: 'start' | 'discard' | 'hand_over' | 'device_removed' }
  | { type: 'stop'; reason?: StopReason }
  | { type: 'wifi_only'; wifiOnly: boolean }
  // From the camera
  | ({ type: 'status' } & CaptureStatus)
  | { type: 'refused'; reason: CaptureRefusal }
  | { type: 'chunk' | 'released' }
  // From the phone's storage
  | FileEvent
  | { type: 'finished'; outcome: Outcome; reachedStop: boolean }
  | { type: 'write_failed' }
  | { type: 'space'; freeBytes: number }
  // From `deadlinesOf`
  | { type: 'heartbeat' | 'silence' | 'expiry' | 'retry' }

export type FileEvent =
  { type: 'file'; file: Exclude<FileState, { step: 'writing' }> } | { type: 'next_part' }

export type Effect =
  | { type: 'send'; message: PhoneCaptureMessage }
  | { type: 'notify'; notice: CaptureNotice }
  | { type: 'start_download' | 'show_partial' | 'cut_download' | 'fail_download' | 'end_download' }
  | { type: 'measure_space' | 'remove_files' | 'remove_item' | 'close' }

export interface Conditions {
  now: number
  /** Waking time. It leaves out the app's sleep, which is not the camera's silence. */
  awake: number
  mobileData: boolean
  inBackground: boolean
  limits: TransferLimits
}

type Step = [next: Capture, ...effects: Effect[]]

/** Every rule of a capture. An event that means nothing in the present stage changes nothing. */
export function transition(before: Capture, event: CaptureEvent, when: Conditions): Step {
  if (before.stage === 'released') return [before]
  const capture = { ...before, contact: contactAfter(before, event, when) }
  if (event.type === 'hand_over') {
    const [next, ...effects] = stop(capture, undefined, when)
    return [{ ...next, lease: { ...next.lease, touchedAt: 0 } }, ...effects, { type: 'close' }]
  }
  if (capture.stage === 'releasing') return whileReleasing(capture, event, when)
  return whileReceiving(capture, event, when)
}

/** What happens by itself unless another event comes first. Of those that are due, the first goes. */
export function deadlinesOf(capture: Capture, { now, awake, limits }: Conditions) {
  const { tap, contact, beatAt } = capture
  const deadlines: { inMs: number; event: CaptureEvent }[] = []
  const add = (inMs: number, event: CaptureEvent) => deadlines.push({ inMs, event })
  if (capture.stage === 'released') return deadlines
  if (capture.stage === 'recording') {
    const capAt = recordingStateOf(capture).startedAt + limits.capMs + CAP_GRACE_MS
    add(capAt - now, { type: 'stop', reason: 'cap' })
  }
  if (contact.camera === 'expected') {
    add(contact.heardAt + limits.abandonedAfterMs - awake, { type: 'silence' })
  }
  if (contact.camera === 'silent') {
    add(tap.tappedAt + limits.capMs + limits.lifetimeMs - now, { type: 'expiry' })
  }
  if (isReceiving(capture) && capture.retryAt !== undefined) {
    add(capture.retryAt - now, { type: 'retry' })
  }
  add(beatAt + limits.heartbeatMs - awake, { type: 'heartbeat' })
  return deadlines
}

function whileReceiving(capture: Receiving, event: CaptureEvent, when: Conditions): Step {
  switch (event.type) {
    case 'start':
      return [...ask(capture, when), { type: 'start_download' }]
    case 'heartbeat':
      if (capture.tap.kind === 'snapshot') return beat(capture, when)
      // Free space has no event of its own.
      return [...beat(capture, when), { type: 'measure_space' }]
    case 'stop':
      return stop(capture, event.reason, when)
    case 'wifi_only':
      return ask({ ...capture, wifiOnly: event.wifiOnly }, when)
    case 'discard':
      return [...release(capture, when), { type: 'remove_item' }]
    case 'status':
      return takeStatus(capture, event)
    case 'refused':
      return giveUp(capture, event.reason)
    case 'expiry':
      return capture.contact.camera === 'gone' ? giveUp(capture, 'gone') : [capture]
    case 'device_removed':
      return [...stop({ ...capture, loss: 'removed' }, undefined, when), { type: 'cut_download' }]
    case 'silence':
      return [
        ...stop(capture, 'abandoned', when),
        ...notify(!capture.accepted && 'unconfirmed'),
        { type: 'show_partial' },
      ]
    case 'file':
    case 'next_part':
      return [advanceFile(capture, event)]
    case 'space':
      return heedSpace(capture, event.freeBytes, when)
    case 'write_failed':
      return backOff(capture, when)
    case 'retry':
      return retry(capture)
    case 'finished':
      return event.outcome === 'empty' ? fail(capture, when) : finish(capture, event, when)
    default:
      return [capture]
  }
}

function whileReleasing(capture: Ended, event: CaptureEvent, when: Conditions): Step {
  if (event.type === 'released' || isLost(capture)) return forget(capture)
  if (event.type === 'start' || event.type === 'heartbeat') return beat(capture, when)
  return event.type === 'discard' ? [capture, { type: 'remove_item' }] : [capture]
}

function contactAfter(
  capture: Capture,
  { type }: CaptureEvent,
  when: Conditions
): Capture['contact'] {
  const { contact } = capture
  if (contact.camera === 'removed' || type === 'device_removed') return { camera: 'removed' }
  const heard = type === 'status' || type === 'chunk' || type === 'refused'
  if (heard || !needsCamera(capture, when)) return { camera: 'expected', heardAt: when.awake }
  if (type === 'silence' && contact.camera === 'expected') return { camera: 'silent' }
  if (type === 'expiry' && contact.camera === 'silent') return { camera: 'gone' }
  return contact
}

function advanceFile(capture: Receiving, event: FileEvent): Receiving {
  const { file, part } = capture
  if (event.type === 'file') return { ...capture, file: event.file }
  if (file.step !== 'whole' || !file.next) return capture
  return {
    ...capture,
    ...(capture.stage === 'fetching' && { stoppedBy: undefined }),
    part: { number: part.number + 1, offset: file.next.offset },
    file: { step: 'writing' },
  }
}

/** Each message is safe to repeat, so the next heartbeat makes up for one that was lost. */
function ask(capture: Capture, { inBackground }: Conditions): Step {
  const { id, kind, channel, at } = capture.tap
  const request = { id, kind, channel, at, stopAt: stopAtOf(capture), accepted: capture.accepted }
  const message: PhoneCaptureMessage = isReceiving(capture)
    ? { type: 'capture', ...request, inBackground }
    : { type: 'release', id }
  return [capture, { type: 'send', message }]
}

/** Tells the camera and other tabs that this app is still there. */
function beat(capture: Capture, when: Conditions): Step {
  const lease = { ...capture.lease, touchedAt: when.now }
  return ask({ ...capture, lease, beatAt: when.awake }, when)
}

/** Ends the recording at this moment, however late the camera hears of it. */
function stop(capture: Capture, reason: StopReason | undefined, when: Conditions): Step {
  if (capture.stage !== 'recording') return [capture]
  const { at, tappedAt } = capture.tap
  const [next, ...effects] = endRecording(capture, at + Math.max(when.now - tappedAt, 0), reason)
  return [...ask(next, when), ...effects]
}

function endRecording(capture: Receiving, stopAt: number | null, stoppedBy?: StopReason): Step {
  const notice = capture.accepted && stoppedBy !== 'app_closed' && stoppedBy
  return [{ ...capture, stage: 'fetching', stopAt, stoppedBy }, ...notify(notice)]
}

function takeStatus(capture: Receiving, status: CaptureStatus): Step {
  const { end } = status
  if (!end || end === 'done') return [{ ...capture, accepted: true, status }]
  const ended = { ...capture, accepted: true, status, loss: end }
  return ended.stage === 'recording' ? endRecording(ended, null, end) : [ended]
}

/** What has reached the phone is kept. */
function giveUp(capture: Receiving, loss: CaptureNotice): Step {
  return [{ ...capture, loss }, { type: 'cut_download' }]
}

function heedSpace(capture: Receiving, freeBytes: number, when: Conditions): Step {
  const { minFreeBytes, reservedBytes, retryMs } = when.limits
  const stopIfLow = (next: Receiving): Step =>
    freeBytes < minFreeBytes ? stop(next, 'low_storage', when) : [next]
  if (freeBytes >= reservedBytes) return stopIfLow(capture)
  if (capture.retryAt === undefined) return [...stopIfLow(capture), { type: 'fail_download' }]
  return stopIfLow({ ...capture, retryAt: when.now + retryMs })
}

/** Each try fetches a window anew, which must not run through a data plan. */
function backOff(capture: Receiving, when: Conditions): Step {
  const { failures } = capture
  const retryAt = when.now + when.limits.retryMs * 2 ** Math.min(failures, MAX_RETRY_DOUBLINGS)
  const waiting = { ...capture, failures: failures + 1, retryAt }
  return [...stop(waiting, 'write_failed', when), ...notify('write_failed')]
}

function retry(capture: Receiving): Step {
  if (capture.retryAt === undefined) return [capture]
  const started: Step = [{ ...capture, retryAt: undefined }, { type: 'start_download' }]
  return isLost(capture) ? [...started, { type: 'cut_download' }] : started
}

function finish(
  capture: Receiving,
  { outcome, reachedStop }: Extract<CaptureEvent, { type: 'finished' }>,
  when: Conditions
): Step {
  const { tap, loss } = capture
  const endedEarly = tap.kind === 'recording' && !reachedStop
  const notice = outcome === 'complete' ? endedEarly && loss : (loss ?? 'interrupted')
  return [...release(capture, when), ...notify(notice)]
}

/** Whoever tapped a while ago may not see the notice, so then the item stays, to say it too. */
function fail(capture: Receiving, when: Conditions): Step {
  const { tap, part, loss } = capture
  const stays = part.number === 1 && when.now - tap.tappedAt >= when.limits.promptAnswerMs
  return [
    ...release(capture, when, stays),
    ...notify(captureRefusalSchema.safeParse(loss).data ?? 'failed'),
    { type: stays ? 'remove_files' : 'remove_item' },
  ]
}

function release(capture: Receiving, when: Conditions, cameToNothing = false): Step {
  const releasing: Ended = { ...capture, stage: 'releasing', cameToNothing }
  const [, ...asking] = ask(releasing, when)
  const [next, ...closing]: Step = isLost(capture) ? forget(releasing) : [releasing]
  return [next, ...asking, { type: 'end_download' }, ...closing]
}

function forget(capture: Ended): Step {
  return [{ ...capture, stage: 'released' }, { type: 'close' }]
}

function isLost({ contact }: Capture) {
  return contact.camera === 'gone' || contact.camera === 'removed'
}

function notify(notice: CaptureNotice | false | undefined): Effect[] {
  return notice ? [{ type: 'notify', notice }] : []
}
