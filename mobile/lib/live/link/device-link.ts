import { Emitter, type IceServer, type PlayRequest, type Signal } from '@homecam/protocol'
import type { FileLine } from '@/lib/live/types'
import { Connection } from './connection'

const REDIAL_MS = 500
const MAX_IDLE_REDIAL_MS = 30_000
const UNREACHABLE_REDIAL_MS = 5000
/** The first attempt gives up soon. Later ones wait longer, in case the path is only slow. */
const PATIENCE_MS = [4000, 6000, 10_000]
const DRAIN_MS = 700
/** Silence this soon after a new line to the server means a restart, or a move to another network. */
const NEW_LINE_MS = 1500

export interface Switchboard {
  readonly inForeground: boolean
  /** Null while no offer can be sent to this device. */
  route(deviceId: string): {
    iceServers: IceServer[]
    signal: (peerId: string, signal: Signal) => void
  } | null
  /** A connection has failed or gone quiet, so the server's socket may be dead too. */
  doubt(): void
}

/** Keeps one connection to a device for as long as anything needs it. */
export class DeviceLink {
  /** Fires with each new attempt, before it opens. */
  readonly dialled = new Emitter<Connection>()
  readonly foregroundChanges = new Emitter()
  readonly files: FileLine
  connection?: Connection
  unreachableSince: number | null = null

  private holds = { screen: 0, captures: 0 }
  private request?: PlayRequest
  private failures = 0
  private reachableAt = -Infinity
  private redial?: ReturnType<typeof setTimeout>

  constructor(
    private deviceId: string,
    private switchboard: Switchboard
  ) {
    const isOpen = () => this.connection?.state === 'open'
    this.files = {
      get isOpen() {
        return isOpen()
      },
      opened: new Emitter(),
      closed: new Emitter(),
      messages: new Emitter(),
      send: (text) => isOpen() && this.connection!.sendFile(text),
      hold: () => this.hold('captures'),
    }
  }

  /** What the camera is asked to send. */
  get playing() {
    return this.switchboard.inForeground ? this.request : undefined
  }

  hold(holder: keyof DeviceLink['holds']) {
    let released = false
    this.holds[holder]++
    if (!this.redial) this.refresh()
    return () => {
      if (released) return
      released = true
      this.holds[holder]--
      if (!this.isWanted) this.refresh()
    }
  }

  play(request: PlayRequest | undefined) {
    this.request = request
    this.connection?.play(this.playing)
    if (request) this.refresh()
    else this.drain()
  }

  /** Dials or hangs up at once, as the present need says. */
  refresh() {
    clearTimeout(this.redial)
    this.redial = undefined
    if (!this.isWanted) this.hangUp()
    else if (!this.connection) this.dial()
  }

  replace() {
    this.hangUp()
    this.failures = 0
    this.refresh()
  }

  /** A transfer keeps its connection in the background, but no picture is sent there. */
  foregroundChanged() {
    this.connection?.play(this.playing)
    this.refresh()
    this.foregroundChanges.emit()
  }

  /** The camera has a new line to the server. An offer sent before that is lost. */
  reachable() {
    this.reachableAt = Date.now()
    this.unreachableSince = null
    if (!this.connection?.isHealthy || this.holdsUnusedSound) this.replace()
  }

  refused() {
    this.unreachableSince ??= Date.now()
    this.hangUp()
    this.redialIn(UNREACHABLE_REDIAL_MS)
  }

  /** Closing at once would drop the last commands, such as a hang-up or a pan-tilt stop. */
  private drain() {
    if (!this.connection) return
    const release = this.hold('screen')
    setTimeout(() => {
      release()
      if (this.request) return
      // Without the server there would be no successor, so `reachable` replaces it later.
      if (this.holdsUnusedSound && this.switchboard.route(this.deviceId)) this.replace()
      else this.connection?.prepareNextPicture()
    }, DRAIN_MS)
  }

  /** On iOS a connection that has carried sound keeps hold of the audio session. */
  private get holdsUnusedSound() {
    return !this.request && this.connection?.hasHadSound
  }

  private get isWanted() {
    return this.holds.captures > 0 || (this.holds.screen > 0 && this.switchboard.inForeground)
  }

  private dial() {
    const route = this.switchboard.route(this.deviceId)
    if (!route) return this.redialIn(REDIAL_MS)
    const peerId = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`
    const connection = new Connection({
      peerId,
      iceServers: route.iceServers,
      play: this.playing,
      patienceMs: PATIENCE_MS[Math.min(this.failures, PATIENCE_MS.length - 1)]!,
      signal: (signal) => route.signal(peerId, signal),
    })
    this.connection = connection
    connection.files.on((message) => this.files.messages.emit(message))
    connection.opened.on(() => {
      this.failures = 0
      this.unreachableSince = null
      connection.closed.on(() => this.files.closed.emit())
      this.files.opened.emit()
    })
    connection.quiet.on(() => this.wentQuiet())
    connection.closed.on(() => connection === this.connection && this.lost())
    this.dialled.emit(connection)
  }

  private wentQuiet() {
    if (Date.now() - this.reachableAt < NEW_LINE_MS) this.replace()
    else this.switchboard.doubt()
  }

  private lost() {
    this.connection = undefined
    this.switchboard.doubt()
    const backOffMs = Math.min(REDIAL_MS * 2 ** this.failures, MAX_IDLE_REDIAL_MS)
    this.redialIn(this.failures === 0 ? 0 : this.request ? REDIAL_MS : backOffMs)
    this.failures++
  }

  private hangUp() {
    const { connection } = this
    this.connection = undefined
    connection?.close()
  }

  private redialIn(ms: number) {
    clearTimeout(this.redial)
    this.redial = setTimeout(() => this.refresh(), ms)
  }
}
