import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { copyText } from '@/lib/base/copy-text'
import { IconButton } from './icon-button'
import { Text } from './text'

export function CopyRow({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text selectable variant="label">
          {value}
        </Text>
      </View>
      <IconButton
        icon={Copy}
        label={t('devices.copy.action', { label })}
        onPress={() => copyText(value)}
      />
    </View>
  )
}
