import { Children, type ReactElement, type ReactNode } from 'react'
import { FlatList, Platform } from 'react-native'
import { cn } from '@/lib/base/theme/cn'

/** Scrolls sideways, and draws only the chips that are near, since there can be one per device. */
export function ChipRow({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <FlatList
      horizontal
      data={Children.toArray(children) as ReactElement[]}
      renderItem={({ item }) => item}
      // A mouse has no other way to reach the hidden chips.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      className="shrink-0 grow-0"
      contentContainerClassName={cn('items-center gap-2 px-4', className)}
    />
  )
}
