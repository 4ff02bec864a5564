import Mic from 'lucide-react-native/icons/mic'
import { useTranslation } from 'react-i18next'
import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/base/theme/cn'
import { useMicrophoneOpen } from '@/lib/live/talk/talk'
import { Icon } from './icon'
import { Text } from './text'

/** Shown wherever the Talk button can be out of sight while the microphone is open. */
export function MicrophoneBadge({ className, style }: Pick<ViewProps, 'className' | 'style'>) {
  const { t } = useTranslation()
  if (!useMicrophoneOpen()) return null
  return (
    <View
      className={cn('flex-row items-center gap-1.5 rounded-2xl bg-accent px-2.5 py-1', className)}
      style={[{ pointerEvents: 'none' }, style]}>
      <Icon as={Mic} tone="on-accent" size={14} />
      <Text variant="caption" maxFontSizeMultiplier={1.35} className="font-semibold text-on-accent">
        {t('talk.microphoneOn')}
      </Text>
    </View>
  )
}
