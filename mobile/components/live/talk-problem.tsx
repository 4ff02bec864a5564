import MicOff from 'lucide-react-native/icons/mic-off'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useLiveState } from '@/lib/live/screen/live-context'
import { useTalk, useTalkState } from '@/lib/live/talk/use-talk'
import { microphone } from '@/lib/platform/rtc'

export function TalkProblem({ className }: { className?: string }) {
  const { t } = useTranslation()
  const talk = useTalk()
  const problem = useTalkState((state) => state.problem)
  const hasSpeaker = useLiveState((state) => state.hasSpeaker)
  useEffect(() => {
    if (hasSpeaker && talk.store.getState().problem === 'no_speaker') talk.stop()
  }, [hasSpeaker, talk])
  if (!problem) return null

  const openSettings = problem === 'denied' ? microphone.openSettings : undefined
  const reason = problem === 'denied' && !openSettings ? 'deniedInBrowser' : problem
  const action = {
    label: t(openSettings ? 'talk.openSettings' : 'live.controls.dismiss'),
    onPress() {
      talk.stop()
      return openSettings?.()
    },
  }
  return (
    <Banner
      icon={MicOff}
      text={t(`talk.problems.${reason}`)}
      action={action}
      className={className}
    />
  )
}
