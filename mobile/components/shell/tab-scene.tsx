import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/base/theme/cn'

/** A browser only stacks the tabs, so its keyboard would reach the buttons of a covered one. */
export function TabScene({ children }: { children: ReactNode }) {
  return <View className={cn('flex-1', !useIsFocused() && 'web:invisible')}>{children}</View>
}
