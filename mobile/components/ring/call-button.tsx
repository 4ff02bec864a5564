import Phone from 'lucide-react-native/icons/phone'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { OverlayText } from '@/components/live/overlay-text'
import { Icon } from '@/components/ui/icon'
import { cn } from '@/lib/base/theme/cn'

const LOOKS = {
  answer: { icon: Phone, surface: 'bg-video-calm' },
  decline: { icon: PhoneOff, surface: 'bg-video-accent' },
}

interface Props {
  kind: keyof typeof LOOKS
  busy?: boolean
  onPress(): void
}

export function CallButton({ kind, busy, onPress }: Props) {
  const { t } = useTranslation()
  const { icon, surface } = LOOKS[kind]
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      className={cn('items-center gap-2 rounded-lg active:opacity-60', busy && 'opacity-60')}
      onPress={onPress}>
      <View className={cn('h-[76px] w-[76px] items-center justify-center rounded-full', surface)}>
        <Icon as={icon} tone="video" size={30} />
      </View>
      <OverlayText variant="label">{t(`ring.${kind}`)}</OverlayText>
    </Pressable>
  )
}
