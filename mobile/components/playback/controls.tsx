import Camera from 'lucide-react-native/icons/camera'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Scissors from 'lucide-react-native/icons/scissors'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { IconButton } from '@/components/ui/icon-button'
import { overlapping } from '@/lib/playback/spans'
import { eventAfter, eventBefore } from '@/lib/playback/timeline'
import type { Playback } from '@/lib/playback/use-playback'
import type { Saving } from '@/lib/playback/use-saving'
import { ExportSheet } from './export-sheet'

const SPEEDS = [1, 2, 4]

export function Controls({ playback, saving }: { playback: Playback; saving: Saving }) {
  const { t } = useTranslation()
  const { playhead, events, spans, notice, isOpen } = playback
  const { store } = playhead
  const { at, playing, speed, cue } = useStore(store)
  const [exporting, setExporting] = useState(false)
  const isStopped = notice !== undefined && notice !== 'loading'
  const moving = playing && !isStopped
  const [previous, next] = [eventBefore(events, at), eventAfter(events, at)]

  function togglePlay() {
    store.setState({ playing: !moving })
    if (isStopped) playhead.seek(at)
  }

  function chooseExport() {
    playhead.pause()
    setExporting(true)
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <View className="flex-row">
          <IconButton
            icon={SkipBack}
            label={t('playback.previousEvent')}
            disabled={previous === undefined || !isOpen}
            onPress={() => playhead.seekEvent(previous!)}
          />
          <IconButton
            variant="primary"
            icon={moving ? Pause : Play}
            label={t(moving ? 'gallery.viewer.pause' : 'gallery.viewer.play')}
            disabled={overlapping(spans, playback.day).length === 0}
            onPress={togglePlay}
          />
          <IconButton
            icon={SkipForward}
            label={t('playback.nextEvent')}
            disabled={next === undefined || !isOpen}
            onPress={() => playhead.seekEvent(next!)}
          />
        </View>
        <View className="flex-row gap-1">
          {SPEEDS.map((option) => (
            <Chip
              key={option}
              label={`${option}×`}
              selected={option === speed}
              className="px-0"
              onPress={() => store.setState({ speed: option })}
            />
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={Camera}
          label={t('live.controls.snapshot')}
          disabled={!cue}
          className="grow px-2"
          onPress={saving.snapshot}
        />
        <Button
          variant="secondary"
          icon={Scissors}
          label={t('playback.export')}
          disabled={!cue}
          className="grow px-2"
          onPress={chooseExport}
        />
      </View>
      <ExportSheet
        open={exporting}
        at={at}
        recorded={playback.recorded}
        saving={saving}
        onClose={() => setExporting(false)}
      />
    </>
  )
}
