import type { AlertType } from '@homecam/protocol'
import { createStore } from 'zustand'
import { problemOf, type Footage, type Problem, type Span } from './footage'
import { PieceLoad, type PlayablePart } from './piece-load'
import { covers, firstRecorded, isRecorded, nearestRecorded, within } from './spans'

/** What may be played. */
export interface Playlist {
  footage: Footage
  channel: number
  /** The day that is shown. It follows the playhead, a moment later. */
  day: Span
  /** Merged, and reaching into the next day. Empty while they are not known. */
  spans: Span[]
  filter?: AlertType
  /** The events that pass the filter, once they are known. */
  only?: number[]
}

export interface PlayheadState {
  /** `waiting`: nothing is recorded at `at`. `ended`: nothing is listed after it. */
  phase: 'waiting' | 'loading' | 'shown' | 'ended' | 'failed'
  at: number
  /** The event that was asked for, until the user moves elsewhere. */
  event?: number
  /** A new object for each move of the player. It stays on screen while the next one loads. */
  cue?: { part: PlayablePart; at: number }
  /** Ready behind the part that is shown. */
  upcoming?: PlayablePart
  problem?: Problem
  playing: boolean
  speed: number
  muted: boolean
}

/** A place in a file. */
export interface Position {
  part: PlayablePart
  seconds: number
}

type Loads = Partial<Record<'cued' | 'current' | 'ahead', PieceLoad>>

/** Decides which file plays from where, and keeps the next one ready. */
export class Playhead {
  readonly store
  private playlist?: Playlist
  private loads: Loads = {}
  private onScreen?: () => Position
  private turn = 0

  constructor(at: number, event?: number) {
    this.store = createStore<PlayheadState>(() => ({
      phase: 'waiting',
      at,
      event,
      playing: true,
      speed: 1,
      muted: true,
    }))
  }

  private get state() {
    return this.store.getState()
  }

  private get spans() {
    return this.playlist?.spans ?? []
  }

  show(playlist: Playlist) {
    const before = this.playlist
    const { footage, channel, filter, only, spans } = (this.playlist = playlist)
    const { phase, at, event } = this.state
    if (only && !only.includes(event!)) this.store.setState({ event: undefined })
    const same = footage === before?.footage && channel === before.channel
    const stillThere =
      phase === 'ended' ? spans.length > 0 && filter === before?.filter : isRecorded(spans, at)
    if (!same || !stillThere) this.clear()
    if (this.state.phase === 'waiting') this.settle()
    else if (phase === 'ended') this.goOn(at)
  }

  /** Goes to the recording of that day that is nearest to `at`. */
  seek = (at: number) => {
    this.store.setState({ at, event: undefined })
    this.settle()
  }

  /** Goes to that very moment, and waits there if it is not recorded. */
  seekEvent = (event: number) => {
    this.store.setState({ at: event, event, playing: true })
    this.settle()
  }

  retry = () => this.settle()

  pause = () => this.store.setState({ playing: false })

  /** The player whose picture is seen says where it stands. Returns what takes that back. */
  putOnScreen(position: () => Position) {
    this.onScreen = position
    return () => {
      if (this.onScreen === position) this.onScreen = undefined
    }
  }

  /** Keeps the file that is on screen until `read` is done. Gives nothing if there is no picture. */
  readShown<Result>(read: (position: Position) => Promise<Result>) {
    const position = this.onScreen?.()
    if (!position || position.part !== this.state.cue?.part) return undefined
    return this.loads.cued!.keepFor(read(position))
  }

  /** The player tells how far it has come. */
  reached({ part, seconds }: Position) {
    if (!this.isShowing(part)) return
    // A player may stand just short of its cue, which at midnight is another day.
    const at = Math.max(part.start + seconds * 1000, this.state.cue!.at)
    if (isRecorded(this.spans, at)) this.store.setState({ at })
    else this.goOn(at)
  }

  finished(part: PlayablePart) {
    if (this.isShowing(part)) this.goOn(part.end)
  }

  failed(part: PlayablePart) {
    if (this.isShowing(part)) this.fail('damaged')
  }

  /** Lets go of every file. */
  clear() {
    this.turn++
    this.store.setState({ phase: 'waiting', cue: undefined, upcoming: undefined })
    this.hold({})
  }

  private settle() {
    const { at, event } = this.state
    const day = this.playlist?.day
    if (!day || !covers(day, at)) return this.clear()
    if (firstRecorded(this.spans, at) === at) return void this.open(at)
    const target = event ?? nearestRecorded(within(this.spans, day), at)
    if (target !== undefined && isRecorded(this.spans, target)) return void this.open(target)
    this.clear()
  }

  private goOn(from: number) {
    const at = firstRecorded(this.spans, from)
    if (at !== undefined) return void this.open(at)
    this.store.setState({ phase: 'ended', at: from, event: undefined })
  }

  private async open(at: number) {
    const turn = ++this.turn
    const load = this.loadFor(at)
    const { cued, current, ahead } = this.loads
    this.hold({ cued, current: load, ahead: load === current ? ahead : undefined })
    this.store.setState({ phase: 'loading', at })
    try {
      const { parts, end } = await load.ready
      if (turn !== this.turn) return
      const [part, upcoming] = parts.filter((candidate) => candidate.end - at > 1)
      if (!part) return this.goOn(end)
      const cue = { part, at: Math.max(at, part.start) }
      this.hold({ ...this.loads, cued: load })
      this.store.setState({ phase: 'shown', at: cue.at, cue, upcoming })
      if (!upcoming) void this.prefetch(end)
    } catch (error) {
      if (turn === this.turn) this.fail(problemOf(error))
    }
  }

  private async prefetch(from: number) {
    const { turn } = this
    const at = firstRecorded(this.spans, from)
    if (at === undefined) return
    const load = this.loadFor(at)
    this.hold({ ...this.loads, ahead: load })
    // A failure is met again, and shown, when play gets there.
    const piece = await load.ready.catch(() => undefined)
    if (turn === this.turn) this.store.setState({ upcoming: piece?.parts[0] })
  }

  private loadFor(at: number) {
    const { footage, channel } = this.playlist!
    const held = Object.values(this.loads).find((load) => load?.serves(at))
    return held ?? new PieceLoad(footage, channel, at)
  }

  private hold(loads: Loads) {
    const kept = Object.values(loads)
    for (const load of new Set(Object.values(this.loads))) {
      if (!kept.includes(load)) load?.discard()
    }
    this.loads = loads
  }

  private fail(problem: Problem) {
    this.clear()
    this.store.setState({ phase: 'failed', problem })
  }

  private isShowing(part: PlayablePart) {
    return this.state.phase === 'shown' && this.state.cue?.part === part
  }
}
