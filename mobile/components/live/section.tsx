import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className="text-muted">
        {title}
      </Text>
      {children}
    </View>
  )
}
