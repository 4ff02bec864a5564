import { Emitter, type IceServer, type Signal } from '@homecam/protocol'
import type { FileLine } from '@/lib/live/types'
import { Connection, type Player } from './connection'

const REDIAL_MS = 500
const MAX_IDLE_REDIAL_MS = 30_000
const UNREACHABLE_REDIAL_MS = 5000
/** The first attempt gives up soon. Later ones wait longer, in case the path is only slow. */
const PATIENCE_MS = [4000, 6000, 10_000]
const DRAIN_MS = 700
/** Silence this soon after a new line to the server means a restart, or a move to another network. */
const NEW_LINE_MS = 1500

export interface Signalling {
  isInForeground(): boolean
  /** Null while no offer can be sent to this device. */
  route(deviceId: string): {
    iceServers: IceServer[]
    signal: (peerId: string, signal: Signal) => void
  } | null
  /** A connection has failed or gone quiet, so the server's socket may be dead too. */
  doubt(): void
}

/** Keeps one connection to a device for as long as anything needs it. It plays one channel. */
export class DeviceLink {
  /** Fires with each new attempt, before it opens. */
  readonly dialled = new Emitter<Connection>()
  readonly files: FileLine
  connection?: Connection
  player?: Player
  /** The channel that has just stopped, whose last frames may still arrive. */
  drainingChannel?: number
  unreachableSince: number | null = null

  private holds = { screen: 0, captures: 0 }
  private failures = 0
  private reachableAt = -Infinity
  private redial?: ReturnType<typeof setTimeout>
  private drains = 0

  constructor(
    private deviceId: string,
    private signalling: Signalling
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

  /** Keeps the device connected and sending what `player` wants, until the returned function is called. */
  play(player: Player) {
    this.player = player
    this.connection?.ask()
    const release = this.hold('screen')
    this.refresh()
    return () => {
      this.player = undefined
      this.drain(player.request.channel)
      release()
    }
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
    this.connection?.ask()
    this.refresh()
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
  private drain(channel: number) {
    if (!this.connection) return
    this.drainingChannel = channel
    // A switch of channel brings the next player at once, and needs no pause between them.
    void Promise.resolve().then(() => this.player ?? this.connection?.ask())
    const release = this.hold('screen')
    const drain = ++this.drains
    setTimeout(() => {
      release()
      if (drain !== this.drains) return
      this.drainingChannel = undefined
      if (this.player) return
      // Without the server there would be no successor, so `reachable` replaces it later.
      if (this.holdsUnusedSound && this.signalling.route(this.deviceId)) this.replace()
      else this.connection?.prepareNextPicture()
    }, DRAIN_MS)
  }

  /** On iOS a connection that has carried sound keeps hold of the audio session. */
  private get holdsUnusedSound() {
    return !this.player && this.connection?.hasHadSound
  }

  private get isWanted() {
    return this.holds.captures > 0 || (this.holds.screen > 0 && this.signalling.isInForeground())
  }

  private dial() {
    const route = this.signalling.route(this.deviceId)
    if (!route) return this.redialIn(REDIAL_MS)
    const peerId = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`
    const connection = new Connection({
      peerId,
      iceServers: route.iceServers,
      player: () => (this.signalling.isInForeground() ? this.player : undefined),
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
    else this.signalling.doubt()
  }

  private lost() {
    this.connection = undefined
    this.signalling.doubt()
    const backOffMs = Math.min(REDIAL_MS * 2 ** this.failures, MAX_IDLE_REDIAL_MS)
    this.redialIn(this.failures === 0 ? 0 : this.player ? REDIAL_MS : backOffMs)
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
