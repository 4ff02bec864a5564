import type { CameraMessage, TalkStatus, Unsubscribe } from '@homecam/protocol'
import { AppState } from 'react-native'
import { create, createStore } from 'zustand'
import { newId } from '@/lib/base/new-id'
import type { Connection } from '@/lib/live/link/connection'
import type { DeviceLink } from '@/lib/live/link/device-link'
import type { LiveView } from '@/lib/live/types'
import { microphone } from '@/lib/platform/rtc'
import type { MicrophoneProblem, OpenMicrophone } from '@/lib/platform/rtc/types'

/** A microphone must not stay open for a device that may come back an hour later. */
export const UNANSWERED_MS = 15_000

export type TalkMode = 'hold' | 'toggle' | 'call'
type Problem =
  MicrophoneProblem | Exclude<TalkStatus, 'on' | 'dropped'> | 'unanswered' | 'interrupted'

export interface TalkState {
  /** Null while the microphone is off. */
  mode: TalkMode | null
  /** The device is playing the voice. */
  accepted: boolean
  problem: Problem | null
}

/** The phone still sees and hears the device, but has no way to speak through it. */
export function canOnlyListen({ problem }: TalkState) {
  return ['denied', 'insecure', 'no_microphone', 'no_speaker', 'failed'].includes(problem ?? '')
}

/** For whatever covers Live View, and so is outside its context. */
export const useMicrophoneOpen = create(() => false)

interface Rings {
  isRinging(): boolean
  subscribe(listener: () => void): Unsubscribe
}

interface Attempt {
  id: string
  microphone?: OpenMicrophone
  stops: Unsubscribe[]
  deadline?: ReturnType<typeof setTimeout>
}

/** Speaking through one device. A talk outlives the connections that carry it. */
export class Talk {
  readonly store = createStore<TalkState>(() => ({ mode: null, accepted: false, problem: null }))
  private attempt?: Attempt

  constructor(
    private link: DeviceLink,
    private view: LiveView,
    private rings: Rings
  ) {}

  async start(mode: TalkMode) {
    if (this.rings.isRinging()) return
    this.store.setState({ mode, problem: null })
    if (mode === 'call') this.view.setMuted(false)
    if (!this.view.store.getState().hasSpeaker) return this.stop('no_speaker')
    if (this.attempt) return
    const attempt: Attempt = { id: newId(), stops: [] }
    this.attempt = attempt
    const opened = await microphone.open()
    const isWanted = this.attempt === attempt
    if (typeof opened === 'string') return isWanted ? this.stop(opened) : undefined
    if (!isWanted) return opened.release()
    attempt.microphone = opened
    useMicrophoneOpen.setState(true)
    this.view.setMuted(false)
    this.follow(attempt, opened)
  }

  stop(problem: Problem | null = null) {
    const { attempt } = this
    this.attempt = undefined
    this.store.setState({ mode: null, accepted: false, problem })
    if (!attempt?.microphone) return
    clearTimeout(attempt.deadline)
    for (const stop of attempt.stops) stop()
    this.openConnection?.send({ type: 'hang_up', id: attempt.id })
    void this.openConnection?.setMicrophone(null)
    attempt.microphone.release()
    useMicrophoneOpen.setState(false)
  }

  /**
   * A ring covers the screen, so it ends the talk. The device's sound gives way before the ringer
   * takes the phone's audio, and is back afterwards.
   */
  yieldToRings(): Unsubscribe {
    let hadSound = false
    let isRinging = this.rings.isRinging()
    return this.rings.subscribe(() => {
      if (isRinging === this.rings.isRinging()) return
      isRinging = !isRinging
      if (!isRinging) return hadSound && this.view.setMuted(false)
      if (this.attempt) this.stop('interrupted')
      hadSound = !this.view.store.getState().muted
      this.view.setMuted(true)
    })
  }

  private get openConnection() {
    return this.link.connection?.state === 'open' ? this.link.connection : undefined
  }

  /** Only once the microphone is open: Android's permission prompt counts as the background. */
  private follow(attempt: Attempt, { track }: OpenMicrophone) {
    const attach = (connection: Connection) => {
      attempt.stops.push(
        connection.opened.on(() => this.ask(attempt)),
        connection.closed.on(() => this.awaitAnswer(attempt)),
        connection.messages.on((message) => this.receive(attempt, message))
      )
    }
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') this.stop()
    })
    track.addEventListener('ended', () => this.fail(attempt, 'no_microphone'))
    attempt.stops.push(
      () => appState.remove(),
      this.link.dialled.on(attach),
      this.view.store.subscribe((now, before) => {
        if (now.channel !== before.channel) this.ask(attempt)
      })
    )
    if (this.link.connection) attach(this.link.connection)
    this.ask(attempt)
  }

  private ask(attempt: Attempt) {
    this.awaitAnswer(attempt)
    const connection = this.openConnection
    if (!connection) return
    void connection.setMicrophone(attempt.microphone!.track).then((worked) => {
      if (!worked && connection.state === 'open') this.fail(attempt, 'no_microphone')
    })
    connection.send({ type: 'talk', id: attempt.id, channel: this.view.store.getState().channel })
  }

  private awaitAnswer(attempt: Attempt) {
    attempt.deadline ??= setTimeout(() => this.stop('unanswered'), UNANSWERED_MS)
    this.store.setState({ accepted: false })
  }

  private receive(attempt: Attempt, message: CameraMessage) {
    if (message.type !== 'talk_status' || message.id !== attempt.id) return
    if (message.status === 'dropped') return this.ask(attempt)
    if (message.status !== 'on') return this.stop(message.status)
    clearTimeout(attempt.deadline)
    attempt.deadline = undefined
    this.store.setState({ accepted: true })
  }

  private fail(attempt: Attempt, problem: Problem) {
    if (this.attempt === attempt) this.stop(problem)
  }
}
