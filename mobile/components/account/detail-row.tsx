import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

interface Props {
  icon: LucideIcon
  label: string
  value?: string
  children?: ReactNode
}

export function DetailRow({ icon, label, value, children }: Props) {
  return (
    <View className="flex-row gap-4 p-4">
      <Icon as={icon} tone="muted" size={24} />
      <View className="flex-1 gap-2">
        <View>
          <Text variant="caption">{label}</Text>
          {!!value && (
            <Text selectable className="font-medium">
              {value}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  )
}

export function RowDivider() {
  return <View className="ml-14 h-px bg-border" />
}
