import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/base/theme/cn'

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={cn('overflow-hidden rounded-lg border border-border bg-panel', className)}
      {...props}
    />
  )
}
