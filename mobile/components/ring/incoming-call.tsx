import type { Ring } from '@homecam/protocol'
import * as Dialog from '@rn-primitives/dialog'
import { useEffect } from 'react'
import { Keyboard } from 'react-native'
import { decline, useRings } from '@/lib/alerts/ring/rings'
import { coverScreens } from '@/lib/base/navigation'
import { useDevice } from '@/lib/devices/device-list'
import { usePreconnect } from '@/lib/live'
import { CallScreen } from './call-screen'

/** A dialog and no route, so that the screen below it keeps its recording or its form. */
export function IncomingCall() {
  const ring = useRings(({ rings }) => rings[0])
  return ring ? <Call key={ring.id} ring={ring} /> : null
}

function Call({ ring }: { ring: Ring }) {
  const device = useDevice(ring.deviceId)
  usePreconnect(device ? [device] : [])
  useEffect(() => coverScreens(), [])
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Dialog.Root open onOpenChange={() => decline(ring)} className="absolute">
      <Dialog.Portal>
        <Dialog.Content
          onOpenAutoFocus={focusNoButton}
          className="absolute inset-0 z-50 bg-video web:fixed">
          <CallScreen ring={ring} />
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  )
}

/** Someone who is typing would otherwise decline with their next space. */
function focusNoButton(event: Event) {
  event.preventDefault()
  const dialog = event.target as HTMLElement
  dialog.focus()
}
