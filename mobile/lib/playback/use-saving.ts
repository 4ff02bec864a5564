import { UserError } from '@homecam/protocol'
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/lib/base/toast'
import { useTask } from '@/lib/base/use-task'
import { problemOf, type Span } from './footage'
import { exportClips, saveSnapshot } from './save'
import type { Playback } from './use-playback'

export type Saving = ReturnType<typeof useSaving>

export function useSaving({ device, footage, channel, playhead }: Playback) {
  const { t } = useTranslation()
  const { busy, run } = useTask()
  const [shots, setShots] = useState(0)
  const [savedId, setSavedId] = useState<string>()
  const exporting = useRef<AbortController>(null)
  const cancel = () => exporting.current?.abort()
  useEffect(() => cancel, [])

  function report(error: unknown) {
    const cause = t(`playback.states.${problemOf(error)}.message`)
    showToast(error instanceof UserError ? error.message : t('playback.notSaved', { cause }))
  }

  function snapshot() {
    void run(async () => {
      const saving = playhead.readShown((position) => saveSnapshot({ device, channel }, position))
      if (!saving) return showToast(t('playback.noPicture'))
      setShots(shots + 1)
      void impactAsync(ImpactFeedbackStyle.Light)
      setSavedId((await saving).id)
    }).catch(report)
  }

  async function saveRange(range: Span) {
    const { signal } = (exporting.current = new AbortController())
    await run(async () => {
      const clips = await exportClips({ device, channel, footage, range, signal })
      setSavedId(clips[0]!.id)
      const { length } = clips
      showToast(length > 1 ? t('playback.exportedParts', { length }) : t('playback.exported'))
    }).catch((error) => signal.aborted || report(error))
  }

  return { savedId, shots, busy, snapshot, saveRange, cancel }
}
