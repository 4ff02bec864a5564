import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LastCapture } from '@/components/gallery/last-capture'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { TitlePlace } from '@/components/ui/toast-host'
import { goBack } from '@/lib/base/navigation'
import type { Rect } from '@/lib/live/screen/layout'
import { useLive } from '@/lib/live/screen/live-context'
import { MAX_FIXED_TEXT_SCALE } from './overlay-text'
import { touches } from './touches'

export function Header({ place: { left, top, width, height } }: { place: Rect }) {
  const { t } = useTranslation()
  const { device } = useLive()
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE }
  const subtitle = [device.room, t(`devices.types.${device.type}`)]
    .filter((part) => part && part !== device.name)
    .join(' · ')
  return (
    <View
      className="absolute z-10 flex-row items-center gap-1 pl-1.5 pr-4"
      style={[{ left, top, width, minHeight: height }, touches.childrenOnly]}>
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />
      <TitlePlace>
        <Text role="heading" variant="heading" {...oneLine}>
          {device.name}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" {...oneLine}>
            {subtitle}
          </Text>
        )}
      </TitlePlace>
      <LastCapture deviceId={device.id} />
    </View>
  )
}
