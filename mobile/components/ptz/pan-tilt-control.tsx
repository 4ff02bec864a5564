import House from 'lucide-react-native/icons/house'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { cn } from '@/lib/base/theme/cn'
import { useHold } from '@/lib/live/pan-tilt'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { Arrow } from './arrow'

interface Props {
  overPicture?: boolean
  /** Called with every command, so that controls do not fade from under a thumb. */
  onUse?(): void
}

export function PanTiltControl(props: Props) {
  return useLive().device.hasPtz && <Pad {...props} />
}

/** Without a live picture it keeps its place in the panel, so that nothing below it jumps. */
function Pad({ overPicture, onUse }: Props) {
  const { t } = useTranslation()
  const hold = useHold(onUse)
  const disabled = useLiveState((state) => state.phase !== 'live')
  if (disabled && overPicture) return null
  const look = { variant: overPicture ? 'overlay' : 'ghost', disabled } as const
  return (
    <View
      role="group"
      aria-label={t('ptz.pad')}
      className={cn(
        'items-center gap-0.5 self-center rounded-full',
        !overPicture && 'border border-border bg-panel p-1'
      )}>
      <Arrow dir="up" hold={hold} {...look} />
      <View className="flex-row gap-0.5">
        <Arrow dir="left" hold={hold} {...look} />
        <IconButton
          icon={House}
          label={t('ptz.home')}
          variant={overPicture ? 'overlay' : 'secondary'}
          disabled={disabled}
          onPress={hold.goHome}
        />
        <Arrow dir="right" hold={hold} {...look} />
      </View>
      <Arrow dir="down" hold={hold} {...look} />
    </View>
  )
}
