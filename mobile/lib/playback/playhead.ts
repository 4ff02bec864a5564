import { createStore } from 'zustand'
import type { Footage, Span } from './footage'
import { PieceLoad, type PlayablePart } from './piece-load'
import { problemOf, type Problem } from './problem'
import { covers, firstRecorded, nearestRecorded } from './spans'

/** What may be played. */
export interface Programme {
  footage: Footage
  channel: number
  day: Span
  /** Merged. Empty while they are not known. */
  spans: Span[]
}

export interface PlayheadState {
  /** `waiting`: nothing is recorded at `at`. `ended`: nothing is recorded after it. */
  phase: 'waiting' | 'loading' | 'shown' | 'ended' | 'failed'
  at: number
  /** The event that was asked for, until the user moves elsewhere. */
  event?: number
  /** A new object for each move of the player. */
  cue?: { part: PlayablePart; at: number }
  /** Ready behind the part that is shown. */
  upcoming?: PlayablePart
  problem?: Problem
  playing: boolean
  speed: number
  muted: boolean
}

/** Decides which file plays from where, and keeps the next one ready. */
export class Playhead {
  readonly store
  private programme?: Programme
  private current?: PieceLoad
  private ahead?: PieceLoad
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
    return this.programme?.spans ?? []
  }

  show(programme: Programme) {
    const { footage, channel, day } = programme
    const same = footage === this.programme?.footage && channel === this.programme.channel
    this.programme = programme
    if (!covers(day, this.state.at)) {
      this.clear()
      this.store.setState({ at: day.start, event: undefined })
    }
    const { phase, at } = this.state
    const stillThere = phase === 'ended' ? this.spans.length > 0 : this.isRecorded(at)
    if (!same || !stillThere) this.clear()
    if (this.state.phase === 'waiting') this.settle()
    else if (phase === 'ended') this.goOn(at)
  }

  /** Goes to the recording that is nearest to `at`. */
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

  togglePlay = () => {
    const { phase, playing, at } = this.state
    const moving = phase === 'shown' || phase === 'loading'
    this.store.setState({ playing: !moving || !playing })
    if (!moving) this.seek(at)
  }

  /** The player tells how far it has come. */
  reached(part: PlayablePart, at: number) {
    if (!this.isShowing(part)) return
    if (this.isRecorded(at)) this.store.setState({ at })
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
    this.hold(undefined, undefined)
  }

  private settle() {
    const { at, event } = this.state
    if (this.isRecorded(at) && firstRecorded(this.spans, at) === at) return void this.open(at)
    const target = event ?? nearestRecorded(this.spans, at)
    if (target !== undefined && this.isRecorded(target)) return void this.open(target)
    this.clear()
  }

  private goOn(from: number) {
    const at = firstRecorded(this.spans, from)
    if (at !== undefined) return void this.open(at)
    const lastMoment = this.programme!.day.end - 1
    this.store.setState({ phase: 'ended', at: Math.min(from, lastMoment) })
  }

  private async open(at: number) {
    const turn = ++this.turn
    const load = this.loadFor(at)
    this.hold(load, load === this.current ? this.ahead : undefined)
    this.store.setState({ phase: 'loading', at })
    try {
      const { parts, end } = await load.ready
      if (turn !== this.turn) return
      const [part, upcoming] = parts.filter((candidate) => candidate.end - at > 1)
      if (!part) return this.goOn(end)
      const cue = { part, at: Math.max(at, part.start) }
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
    this.hold(this.current, load)
    // A failure is met again, and shown, when play gets there.
    const piece = await load.ready.catch(() => undefined)
    if (turn === this.turn) this.store.setState({ upcoming: piece?.parts[0] })
  }

  private loadFor(at: number) {
    const { footage, channel } = this.programme!
    const held = [this.current, this.ahead].find((load) => load?.serves(at))
    return held ?? new PieceLoad(footage, channel, at)
  }

  private hold(current: PieceLoad | undefined, ahead: PieceLoad | undefined) {
    for (const load of new Set([this.current, this.ahead])) {
      if (load !== current && load !== ahead) load?.discard()
    }
    this.current = current
    this.ahead = ahead
  }

  private fail(problem: Problem) {
    this.clear()
    this.store.setState({ phase: 'failed', problem })
  }

  private isShowing(part: PlayablePart) {
    return this.state.phase === 'shown' && this.state.cue?.part === part
  }

  private isRecorded(at: number) {
    return this.spans.some((span) => covers(span, at))
  }
}
