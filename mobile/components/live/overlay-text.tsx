import type { ComponentProps } from 'react'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/base/theme/cn'

/** For text in a space that cannot grow. The details sheet has the same figures at any size. */
export const MAX_FIXED_TEXT_SCALE = 1.35

export function OverlayText({ className, ...props }: ComponentProps<typeof Text>) {
  return (
    <Text
      tabular
      variant="caption"
      maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      className={cn('text-on-video', className)}
      {...props}
    />
  )
}
