import { Emitter, type Device, type IceServer, type ServerToApp } from '@homecam/protocol'
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { AppState } from 'react-native'
import { serverLine } from '@/lib/base/api/server-line'
import { onAccountChange } from '@/lib/base/session'
import { findDevice } from '@/lib/devices/device-list'
import { networkChanges } from '@/lib/platform/network'
import { DeviceLink, type Signalling } from './device-link'

const PRECONNECTED_DEVICES = 4
/** Hanging up costs time that a tap must not pay, and the user is often back soon. */
const LINGER_MS = 10_000

export const foregroundChanges = new Emitter()

/** By device. The first carries its captures and talk, and the others only play further channels. */
const links = new Map<string, [DeviceLink, ...DeviceLink[]]>()
let iceServers: IceServer[] = []

const signalling: Signalling = {
  isInForeground,
  route(deviceId) {
    const roomId = findDevice(deviceId)?.streamRoomId
    if (!roomId || serverLine.state !== 'ready') return null
    return {
      iceServers,
      signal: (peerId, signal) => serverLine.send({ type: 'signal', roomId, peerId, signal }),
    }
  },
  doubt: () => serverLine.check(),
}

/** iOS is "inactive" under a share sheet or a permission prompt. */
export function isInForeground() {
  return AppState.currentState !== 'background'
}

export function linkTo(deviceId: string) {
  return linksTo(deviceId)[0]
}

/** The first link on which nothing plays. */
export function idleLinkTo(deviceId: string) {
  const known = linksTo(deviceId)
  if (known.every(({ player }) => player)) known.push(new DeviceLink(deviceId, signalling))
  return known.find(({ player }) => !player)!
}

export function fileLine(deviceId: string) {
  return linkTo(deviceId).files
}

/** Holds idle connections to the first visible devices, so that a tap needs one message only. */
export function usePreconnect(visible: Device[]) {
  const ids = visible
    .filter(({ status }) => status === 'online')
    .slice(0, PRECONNECTED_DEVICES)
    .map(({ id }) => id)
    .join()

  useFocusEffect(
    useCallback(() => {
      const releases = ids ? ids.split(',').map((id) => linkTo(id).hold('screen')) : []
      return () => void setTimeout(() => releases.forEach((release) => release()), LINGER_MS)
    }, [ids])
  )
}

/** Keeps every device's link in step with the server, the network and the app's state. */
export function runLinks() {
  const everyLink = (action: (link: DeviceLink) => void) => () => allLinks().forEach(action)
  const appState = AppState.addEventListener('change', () => foregroundChanges.emit())
  const stops = [
    () => appState.remove(),
    foregroundChanges.on(everyLink((link) => link.foregroundChanged())),
    serverLine.messages.on(receive),
    serverLine.changes.on(
      (state) => state === 'ready' && allLinks().forEach((link) => link.reachable())
    ),
    networkChanges.on(everyLink((link) => link.replace())),
    onAccountChange(everyLink((link) => link.replace())),
  ]
  return () => stops.forEach((stop) => stop())
}

function linksTo(deviceId: string) {
  const known = links.get(deviceId) ?? [new DeviceLink(deviceId, signalling)]
  links.set(deviceId, known)
  return known
}

function allLinks() {
  return [...links.values()].flat()
}

function receive(message: ServerToApp) {
  if (message.type === 'ready') iceServers = message.iceServers
  if (message.type === 'reachable') links.get(message.deviceId)?.forEach((link) => link.reachable())
  if (message.type !== 'signal' && message.type !== 'refused') return
  const link = allLinks().find(({ connection }) => connection?.peerId === message.peerId)
  if (message.type === 'signal') link?.connection?.receiveSignal(message.signal)
  else if (link?.connection?.state === 'opening') link.refused()
}
