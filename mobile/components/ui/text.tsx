import { cva, type VariantProps } from 'class-variance-authority'
import { Text as NativeText, type TextProps } from 'react-native'
import { cn } from '@/lib/base/theme/cn'

const textVariants = cva('text-ink', {
  variants: {
    variant: {
      title: 'text-[28px] font-semibold leading-[34px] tracking-tight',
      heading: 'text-lg font-semibold leading-6',
      body: 'text-base',
      label: 'text-sm font-medium',
      caption: 'text-[13px] leading-[18px] text-muted',
    },
  },
})

type Props = TextProps & VariantProps<typeof textVariants> & { tabular?: boolean }

export function Text({ variant = 'body', tabular, className, style, ...props }: Props) {
  return (
    <NativeText
      role={variant === 'title' ? 'heading' : undefined}
      className={cn(textVariants({ variant }), className)}
      style={tabular ? [{ fontVariant: ['tabular-nums'] }, style] : style}
      {...props}
    />
  )
}
