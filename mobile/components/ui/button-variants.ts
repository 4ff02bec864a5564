import { cva } from 'class-variance-authority'
import type { ColorName } from '@/lib/base/theme/tokens'

export const buttonSurface = cva('items-center justify-center active:opacity-60', {
  variants: {
    variant: {
      primary: 'bg-accent web:hover:brightness-110',
      secondary: 'border border-border bg-panel web:hover:border-muted',
      ghost: 'web:hover:bg-ink/5',
      danger: 'border border-border bg-panel web:hover:border-accent',
      link: 'web:hover:bg-ink/5',
      'ghost-overlay': 'web:hover:bg-on-video/10',
      overlay: 'border border-on-video/20 bg-video/60 web:hover:border-on-video/50',
    },
    disabled: { true: 'opacity-40' },
  },
})

export const buttonContent = {
  primary: { tone: 'on-accent', text: 'text-on-accent' },
  secondary: { tone: 'ink', text: 'text-ink' },
  ghost: { tone: 'ink', text: 'text-ink' },
  danger: { tone: 'accent', text: 'text-accent' },
  link: { tone: 'accent', text: 'text-accent' },
  'ghost-overlay': { tone: 'on-video', text: 'text-on-video' },
  overlay: { tone: 'on-video', text: 'text-on-video' },
} satisfies Record<string, { tone: ColorName; text: string }>

export type ButtonVariant = keyof typeof buttonContent
