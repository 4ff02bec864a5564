import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { setWifiOnly, useTransfer } from '@/lib/captures'
import { isArriving, type LocalMedia } from '@/lib/gallery/media'
import { useNetwork } from '@/lib/platform/network'
import { PageFrame, PictureTap } from './page-frame'
import { Poster } from './poster'
import { TransferBar } from './transfer-bar'

/** Stands in the viewer for an item that cannot be shown. */
export function PageNotice(props: { media: LocalMedia; text: string; children?: ReactNode }) {
  return (
    <PageFrame media={props.media}>
      <View className="flex-1 items-center justify-center px-6">
        {props.media.hasPoster && <Poster media={props.media} fit="contain" />}
        <PictureTap />
        <View className="w-full max-w-form gap-3 overflow-hidden rounded-lg border border-on-video/20 bg-video/85 p-4">
          <Text tabular className="text-center text-on-video">
            {props.text}
          </Text>
          {props.children}
        </View>
      </View>
    </PageFrame>
  )
}

export function UnfinishedNotice({ media }: { media: LocalMedia }) {
  const { t } = useTranslation()
  const transfer = useTransfer(media.id)
  const mobileData = useNetwork((network) => network.mobileData)

  function explain() {
    const { state } = media
    if (state === 'asked' || state === 'failed' || state === 'recording')
      return t(`gallery.viewer.${state}`)
    if (!transfer) return t('gallery.viewer.waitingFor.camera')
    if (transfer.waitingFor) return t(`gallery.viewer.waitingFor.${transfer.waitingFor}`)
    if (transfer.progress === null) return t('gallery.viewer.starting')
    return t('gallery.viewer.arriving', { percent: Math.floor(100 * transfer.progress) })
  }

  return (
    <PageNotice media={media} text={explain()}>
      {transfer && mobileData && media.kind === 'clip' && isArriving(media) && (
        <Button
          variant="overlay"
          label={t(transfer.wifiOnly ? 'gallery.viewer.fetchNow' : 'gallery.viewer.waitForWifi')}
          onPress={() => setWifiOnly(media.id, !transfer.wifiOnly)}
        />
      )}
      <TransferBar media={media} />
    </PageNotice>
  )
}
