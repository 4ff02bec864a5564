import { router, useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useCallback, useMemo, type ReactNode } from 'react'
import { holdCall, LISTENING_MS, setInCall } from '@/lib/alerts/ring/call'
import { isRinging, useRings } from '@/lib/alerts/ring/rings'
import { useWhileInFront } from '@/lib/base/navigation'
import { linkTo } from '@/lib/live/link/links'
import { useLive } from '@/lib/live/screen/live-context'
import { canOnlyListen, Talk } from '@/lib/live/talk/talk'
import { TalkContext } from '@/lib/live/talk/use-talk'

const rings = { isRinging, subscribe: useRings.subscribe }

/** Gives Live View a talk, which `?talk=1` starts as a call and leaving the screen ends. */
export function TalkProvider({ children }: { children: ReactNode }) {
  const { device, view } = useLive()
  const talk = useMemo(() => new Talk(linkTo(device.id), view, rings), [device.id, view])
  const isAnswered = useLocalSearchParams<{ talk?: string }>().talk === '1'

  useFocusEffect(
    useCallback(() => {
      const stopYielding = talk.yieldToRings()
      const stopTelling = talk.store.subscribe((now, before) => {
        if (now.mode === before.mode) return
        if (canOnlyListen(now)) holdCall(device.id, LISTENING_MS)
        else setInCall(device.id, now.mode !== null)
      })
      return () => {
        talk.stop()
        setInCall(device.id, false)
        stopTelling()
        stopYielding()
      }
    }, [talk, device.id])
  )
  useWhileInFront(
    useCallback(() => {
      if (!isAnswered) return undefined
      // Cleared, so that a reload opens no microphone and the next answer is a change.
      router.setParams({ talk: undefined })
      void talk.start('call')
    }, [isAnswered, talk])
  )

  return <TalkContext value={talk}>{children}</TalkContext>
}
