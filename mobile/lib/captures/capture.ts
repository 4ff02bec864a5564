import type { CaptureKind, CaptureRefusal, CaptureStatus } from '@homecam/protocol'
import type { LocalMedia, StopReason } from '@/lib/gallery/media'
import type { RecordingState, TransferState } from './store'

/**
 * A snapshot or a recording, from the tap until the camera has let go of it. The stage only moves
 * down this list, and only `transition` moves it. A snapshot starts at `fetching`.
 */
export type Capture =
  | (Intake & { stage: 'recording' })
  /** `stopAt` is on the camera's clock. It is null when the camera chose the end. */
  | (Intake & { stage: 'fetching'; stopAt: number | null; stoppedBy?: StopReason })
  | (Core & { stage: 'releasing'; cameToNothing: boolean })
  | (Core & { stage: 'released'; cameToNothing: boolean })

export type Receiving = Extract<Capture, Intake>
export type Ended = Exclude<Capture, Intake>

/** What is settled at the tap. */
export interface Tap {
  id: string
  kind: CaptureKind
  ownerId: string
  deviceId: string
  deviceName: string
  channel: number
  /** The device has several channels, so the capture says which it shows. */
  namesChannel: boolean
  /** The tapped moment on the camera's clock, and on the phone's. */
  at: number
  tappedAt: number
}

interface Core {
  tap: Tap
  /** The camera has answered. Until then, nothing is known to exist. */
  accepted: boolean
  wifiOnly: boolean
  /** The clip being fetched, from 1, and where in the reel it starts. */
  part: { number: number; offset: number }
  file: FileState
  contact: Contact
  /** Who works on it, and when they last said so. This keeps other browser tabs off it. */
  lease: { runner: string; touchedAt: number }
  /** The last heartbeat, in waking time. */
  beatAt: number
}

interface Intake extends Core {
  status?: CaptureStatus
  /** Why the capture is missing or incomplete, to be told when it is finished. */
  loss?: CaptureNotice
  failures: number
  /** Set while no download runs, after a failed write. */
  retryAt?: number
}

/** The file of the part that is being fetched. */
export type FileState =
  | { step: 'writing' }
  /** What has arrived plays, and more can follow. */
  | { step: 'partial' }
  /** A tight copy is replacing it, so for now only the copy is whole. */
  | ({ step: 'tightening'; capturedAt?: number } & Ending)
  | ({ step: 'whole' } & Ending)

export interface Ending {
  state: 'complete' | 'cut_short'
  /** The clip with which the recording goes on. */
  next: { offset: number; capturedAt: number } | null
}

type Contact =
  /** `heardAt` is in waking time. */
  | { camera: 'expected'; heardAt: number }
  | { camera: 'silent' }
  /** Silent for longer than it keeps a capture. */
  | { camera: 'gone' }
  | { camera: 'removed' }

/** Something to tell the user, as a key in the texts. */
export type CaptureNotice =
  | Exclude<StopReason, 'app_closed'>
  | CaptureRefusal
  | 'not_started'
  | 'removed'
  | 'unconfirmed'
  | 'failed'

export function newCapture(tap: Tap, lease: Core['lease']): Receiving {
  const intake: Intake = {
    tap,
    accepted: false,
    wifiOnly: false,
    part: { number: 1, offset: 0 },
    file: { step: 'writing' },
    contact: { camera: 'expected', heardAt: 0 },
    lease,
    beatAt: 0,
    failures: 0,
  }
  if (tap.kind === 'recording') return { ...intake, stage: 'recording' }
  return { ...intake, stage: 'fetching', stopAt: null }
}

/** What the gallery says of it. Undefined once the item is no longer the capture's to change. */
export function itemStateOf(capture: Capture): Pick<LocalMedia, 'state' | 'stoppedBy'> | undefined {
  if (!isReceiving(capture)) {
    return capture.cameToNothing ? { state: 'failed', stoppedBy: undefined } : undefined
  }
  const stoppedBy = capture.stage === 'fetching' ? capture.stoppedBy : undefined
  return { state: mediaStateOf(capture), stoppedBy }
}

export function mediaStateOf({ stage, file, accepted }: Receiving): LocalMedia['state'] {
  // Until the next clip has an item, deleting this one deletes the rest of the recording too.
  if (file.step === 'whole' && !file.next) return file.state
  if (file.step === 'partial') return 'cut_short'
  if (!accepted) return 'asked'
  return stage === 'recording' && file.step === 'writing' ? 'recording' : 'on_camera'
}

/** What Live View says of it. */
export function recordingStateOf(capture: Receiving): RecordingState {
  const { tap, status, accepted } = capture
  const leadMs = status?.startAt == null ? null : tap.at - status.startAt
  return {
    mediaId: mediaIdOf(capture),
    channel: tap.channel,
    confirmed: accepted,
    startedAt: tap.tappedAt - (leadMs ?? 0),
    leadMs,
    bytes: status?.bytes ?? 0,
  }
}

export function transferStateOf(
  capture: Receiving,
  link: { mobileData: boolean; isOpen: boolean; takenBytes: number }
): TransferState {
  const { status, wifiOnly, retryAt } = capture
  const progress =
    status?.end && status.bytes > 0 ? Math.min(link.takenBytes / status.bytes, 1) : null
  if (waitsForWifi(capture, link)) return { progress, wifiOnly, waitingFor: 'wifi' }
  if (retryAt !== undefined) return { progress, wifiOnly, waitingFor: 'storage' }
  return { progress, wifiOnly, waitingFor: link.isOpen ? null : 'camera' }
}

export function isReceiving(capture: Capture): capture is Receiving {
  return capture.stage === 'recording' || capture.stage === 'fetching'
}

export function waitsForWifi({ wifiOnly }: Capture, { mobileData }: { mobileData: boolean }) {
  return wifiOnly && mobileData
}

/** One that is left for Wi-Fi needs no connection, once the camera knows where it ends. */
export function needsCamera(capture: Capture, network: { mobileData: boolean }) {
  return !(isReceiving(capture) && waitsForWifi(capture, network) && capture.status?.end)
}

export function stopAtOf(capture: Capture) {
  return capture.stage === 'fetching' ? capture.stopAt : null
}

export function mediaIdOf({ tap, part }: Capture) {
  return partIdOf(tap.id, part.number)
}

export function partIdOf(id: string, part: number) {
  return part === 1 ? id : `${id}-${part}`
}

/** The phone's time for a moment on the camera's clock. */
export function phoneTimeOf({ tap }: Capture, at: number) {
  return tap.tappedAt + at - tap.at
}
