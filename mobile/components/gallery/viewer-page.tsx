import { Image } from 'expo-image'
import { use, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from '@/components/ui/text'
import { Zoomable } from '@/components/ui/zoomable'
import { accessibleName } from '@/lib/gallery/describe'
import { isFinished, MIME_TYPES, type LocalMedia } from '@/lib/gallery/media'
import { useFileUri } from '@/lib/platform/files/use-file-uri'
import { ClipPage, type ClipPageOptions } from './clip-page'
import { PageFrame, ViewerBars } from './page-frame'
import { PageNotice, UnfinishedNotice } from './page-notice'
import { Poster } from './poster'

interface Props extends ClipPageOptions {
  media: LocalMedia
  /** Only the active page holds a player, since one takes over the phone's sound. */
  active: boolean
  onZoomedChange(zoomed: boolean): void
}

export function ViewerPage({ media, active, onZoomedChange, ...clipOptions }: Props) {
  const { t } = useTranslation()
  const bars = use(ViewerBars)
  const wanted = isFinished(media) && (active || media.kind === 'snapshot')
  const { uri, missing } = useFileUri(wanted ? media.fileName : null, MIME_TYPES[media.kind])
  const [broken, setBroken] = useState(false)

  if (!isFinished(media)) return <UnfinishedNotice media={media} />
  if (missing || broken) return <PageNotice media={media} text={t('gallery.viewer.unreadable')} />
  if (media.kind === 'clip') {
    if (!uri)
      return (
        <PageFrame media={media}>
          <Poster media={media} fit="contain" />
        </PageFrame>
      )
    return <ClipPage media={media} uri={uri} onError={() => setBroken(true)} {...clipOptions} />
  }
  const pixels = media.width > 0 && !bars.overPicture && (
    <Text tabular variant="caption" className="text-center text-video-muted">
      {t('gallery.viewer.pixels', { width: media.width, height: media.height })}
    </Text>
  )
  return (
    <PageFrame media={media} footer={pixels}>
      <Zoomable
        label={accessibleName(media)}
        aspectRatio={media.width / media.height || undefined}
        interactive={active}
        onTap={bars.toggle}
        onZoomedChange={onZoomedChange}>
        <Poster media={media} fit="contain" />
        <Image
          source={uri}
          alt=""
          contentFit="contain"
          allowDownscaling={false}
          cachePolicy="none"
          onError={() => setBroken(true)}
          style={StyleSheet.absoluteFill}
        />
      </Zoomable>
    </PageFrame>
  )
}
