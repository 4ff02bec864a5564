import {
  Emitter,
  qualitySchema,
  type Device,
  type PtzCommand,
  type PtzFault,
  type Quality,
  type Unsubscribe,
} from '@homecam/protocol'
import { useCallback, useEffect } from 'react'
import { createStore } from 'zustand'
import { useWhileInFront } from '@/lib/base/navigation'
import { storage } from '@/lib/platform/storage'
import { linkTo } from './link/links'
import { setAudible } from './loudspeaker'
import { NOTHING_RECEIVED, sessionFor } from './session/session'
import type { LiveState, LiveView } from './types'

/** A tap whose screen never opens must not leave a stream running. */
const UNCLAIMED_MS = 5000

const views = new Map<string, DeviceView>()

/** It streams only while its screen is in front. */
export function useLiveView({ id }: Device): LiveView {
  const view = viewFor(id)
  useEffect(() => view.mount(), [view])
  useWhileInFront(useCallback(() => view.show(), [view]))
  return view
}

export function viewFor(deviceId: string) {
  const view = views.get(deviceId) ?? new DeviceView(deviceId)
  views.set(deviceId, view)
  return view
}

/** What the user has chosen in a device's Live View, beside the state of the session it leads to. */
class DeviceView implements LiveView {
  readonly store
  readonly steeringFaults = new Emitter<PtzFault>()
  private screens = { mounted: 0, inFront: 0 }
  private unclaimed?: ReturnType<typeof setTimeout>
  private leaveSession?: Unsubscribe

  constructor(private deviceId: string) {
    this.store = createStore<LiveState>(() => this.restingState(0))
    this.store.subscribe(({ muted, phase }) => {
      const isOffline = phase === 'device_offline' || phase === 'phone_offline'
      setAudible(this, this.isWatching && !muted && !isOffline)
    })
  }

  /** Asks for the picture at the tap, so that it travels while the screen renders. */
  preload() {
    this.watch()
    this.unclaimed = setTimeout(() => this.restIfHidden(), UNCLAIMED_MS)
  }

  /** Keeps the connection and the channel, also while covered, until the returned function is called. */
  mount() {
    const stops = [this.count('mounted'), linkTo(this.deviceId).hold('screen')]
    return () => stops.forEach((stop) => stop())
  }

  /** Watches until the returned function is called. */
  show() {
    this.watch()
    return this.count('inFront')
  }

  setQuality = (quality: Quality) => {
    this.choose({ quality })
    storage.set(this.qualityKey, quality)
  }

  setMuted = (muted: boolean) => this.choose({ muted })

  setChannel = (channel: number) => {
    if (channel === this.store.getState().channel) return
    if (this.isWatching) this.join(channel)
    else this.store.setState({ channel })
  }

  retry = () => this.session.retry()
  steer = (command: PtzCommand) => this.session.steer(command)
  moment = () => this.session.moment()

  private get session() {
    return sessionFor(this.deviceId, this.store.getState().channel)
  }

  private get isWatching() {
    return this.leaveSession !== undefined
  }

  private get qualityKey() {
    return `quality.${this.deviceId}`
  }

  private choose(choice: Partial<LiveState>) {
    this.store.setState(choice)
    if (this.isWatching) this.session.watch(this, this.store.getState())
  }

  private watch() {
    clearTimeout(this.unclaimed)
    if (!this.isWatching) this.join(this.store.getState().channel)
  }

  private join(channel: number) {
    this.leaveSession?.()
    const session = sessionFor(this.deviceId, channel)
    session.watch(this, this.store.getState())
    const stops = [
      session.store.subscribe((received) => this.store.setState(received)),
      session.steeringFaults.on((fault) => this.steeringFaults.emit(fault)),
      () => session.leave(this),
    ]
    this.leaveSession = () => stops.forEach((stop) => stop())
    this.store.setState({ ...session.store.getState(), channel })
  }

  private count(kind: keyof DeviceView['screens']) {
    this.screens[kind]++
    return () => {
      this.screens[kind]--
      this.restIfHidden()
    }
  }

  private restIfHidden() {
    if (this.screens.inFront > 0) return
    this.leaveSession?.()
    this.leaveSession = undefined
    const channel = this.screens.mounted > 0 ? this.store.getState().channel : 0
    this.store.setState(this.restingState(channel))
  }

  private restingState(channel: number): LiveState {
    const quality = qualitySchema.catch('hd').parse(storage.getString(this.qualityKey))
    return { ...NOTHING_RECEIVED, channel, quality, muted: true }
  }
}
