import { router, useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useCallback, useMemo, type ReactNode } from 'react'
import { linkTo } from '@/lib/live/links'
import { useLive } from '@/lib/live-screen/live-context'
import { Talk } from '@/lib/talk/talk'
import { TalkContext } from '@/lib/talk/talk-context'

/** Gives Live View a talk, which `?talk=1` starts as a call and leaving the screen ends. */
export function TalkProvider({ children }: { children: ReactNode }) {
  const { device, view } = useLive()
  const talk = useMemo(() => new Talk(linkTo(device.id), view), [device.id, view])
  const answering = useLocalSearchParams<{ talk?: string }>().talk === '1'

  useFocusEffect(useCallback(() => () => talk.stop(), [talk]))
  useFocusEffect(
    useCallback(() => {
      if (!answering) return
      // Cleared, so that a reload opens no microphone and the next answer is a change.
      router.setParams({ talk: undefined })
      void talk.start('call')
    }, [answering, talk])
  )

  return <TalkContext value={talk}>{children}</TalkContext>
}
