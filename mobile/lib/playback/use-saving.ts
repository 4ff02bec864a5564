import { UserError } from '@homecam/protocol'
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTask } from '@/lib/gallery/use-task'
import { showToast } from '@/lib/toast'
import type { Span } from './footage'
import { problemOf } from './problem'
import { exportClip, saveSnapshot } from './save'
import { POSTER_WIDTH, type Still } from './still'
import type { Playback } from './use-playback'

export type ShownFrame = (maxWidth?: number) => Promise<Still>
export type Saving = ReturnType<typeof useSaving>

export function useSaving({ device, footage, channel, playhead }: Playback) {
  const { t } = useTranslation()
  const { busy, run } = useTask()
  const [shots, setShots] = useState(0)
  const [savedId, setSavedId] = useState<string>()
  const frameRef = useRef<ShownFrame>(null)
  const exporting = useRef<AbortController>(null)
  const cancel = () => exporting.current?.abort()
  useEffect(() => cancel, [])

  function report(error: unknown) {
    const cause = t(`playback.states.${problemOf(error)}.message`)
    showToast(error instanceof UserError ? error.message : t('playback.notSaved', { cause }))
  }

  function snapshot() {
    const frame = frameRef.current
    if (!frame) return showToast(t('playback.noPicture'))
    const { at } = playhead.store.getState()
    void run(async () => {
      setShots(shots + 1)
      void impactAsync(ImpactFeedbackStyle.Light)
      const [still, poster] = await Promise.all([frame(), frame(POSTER_WIDTH)])
      setSavedId((await saveSnapshot(device, at, still, poster)).id)
    }).catch(report)
  }

  async function saveRange(range: Span) {
    const { signal } = (exporting.current = new AbortController())
    await run(async () => {
      const poster = await frameRef.current!(POSTER_WIDTH)
      setSavedId((await exportClip({ device, footage, channel, range, poster, signal })).id)
      showToast(t('playback.exported'))
    }).catch((error) => signal.aborted || report(error))
  }

  return { frameRef, savedId, shots, busy, snapshot, saveRange, cancel }
}
