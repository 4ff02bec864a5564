import type { Device } from '@homecam/protocol'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { TalkProvider } from '@/components/live/talk-provider'
import { Zoomable } from '@/components/ui/zoomable'
import { cn } from '@/lib/base/theme/cn'
import { stopRecording } from '@/lib/captures'
import { useLiveView } from '@/lib/live'
import { useFadingControls, useFullScreen } from '@/lib/live/screen/immersive'
import { layOut } from '@/lib/live/screen/layout'
import { LiveContext } from '@/lib/live/screen/live-context'
import { aspectRatioOf, sourceOf } from '@/lib/live/screen/picture'
import { useAfterFirstPicture } from '@/lib/live/screen/use-after-first-picture'
import { Cover } from './cover'
import { LivePicture } from './live-picture'
import { Surroundings } from './surroundings'

/**
 * The first render holds only the picture and its cover, because rendering is most of the time
 * from the tap to a live picture. The picture keeps its place in the tree in every layout.
 */
export function LiveScreen({ device }: { device: Device }) {
  const { t } = useTranslation()
  const view = useLiveView(device)
  const live = useMemo(() => ({ device, view }), [device, view])
  const ready = useAfterFirstPicture(view.store)

  const channel = useStore(view.store, (state) => state.channel)
  const aspectRatio = useStore(view.store, (state) => aspectRatioOf(state, device))
  const pixelWidth = useStore(view.store, (state) => sourceOf(state, device)?.size?.width)
  const fullScreen = useFullScreen(aspectRatio > 1)
  const layout = layOut({
    window: useWindowDimensions(),
    insets: useSafeAreaInsets(),
    aspectRatio,
    fullScreen: fullScreen.active,
  })
  const controls = useFadingControls(
    useStore(view.store, (state) => layout.kind === 'immersive' && state.phase === 'live')
  )

  // A screen that opens on top leaves this one mounted, so only going back stops a recording.
  useEffect(() => () => stopRecording(device.id), [device.id])

  return (
    <LiveContext value={live}>
      <View className="flex-1 overflow-hidden bg-page">
        <View
          testID="live-picture"
          className={cn(
            'absolute overflow-hidden bg-video',
            layout.kind === 'wide' && 'rounded-lg'
          )}
          style={layout.picture}>
          <Zoomable
            label={t('live.picture', { name: device.name })}
            aspectRatio={aspectRatio}
            pixelWidth={pixelWidth}
            subject={channel}
            interactive={ready}
            onTap={controls.toggle}>
            <LivePicture store={view.store} />
          </Zoomable>
          <Cover />
        </View>
        {ready && (
          <TalkProvider>
            <Surroundings layout={layout} fullScreen={fullScreen} controls={controls} />
          </TalkProvider>
        )}
      </View>
    </LiveContext>
  )
}
