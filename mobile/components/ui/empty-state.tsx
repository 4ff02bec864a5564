import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Icon } from './icon'
import { Text } from './text'

interface Props {
  icon: LucideIcon
  title: string
  message: string
  /** What to do next: usually one button. */
  children?: ReactNode
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="w-full max-w-form grow items-center justify-center gap-2 self-center px-6 py-12 low:py-3">
      <View className="mb-3 h-20 w-20 items-center justify-center rounded-full border border-border bg-panel low:hidden">
        <Icon as={icon} tone="muted" size={32} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {children && <View className="mt-4">{children}</View>}
    </ScrollView>
  )
}
