import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { cn } from '@/lib/base/theme/cn'
import { Icon } from './icon'
import { Text } from './text'

const VARIANTS = {
  neutral: { tone: 'muted', surface: 'bg-muted/10', text: 'text-muted', dot: 'bg-muted' },
  calm: { tone: 'calm', surface: 'bg-calm/10', text: 'text-calm', dot: 'bg-calm' },
  accent: { tone: 'on-accent', surface: 'bg-accent', text: 'text-on-accent', dot: 'bg-on-accent' },
  overlay: {
    tone: 'on-video',
    surface: 'bg-video/70',
    text: 'text-on-video',
    dot: 'bg-video-calm',
  },
} as const

interface Props {
  label: string
  variant?: keyof typeof VARIANTS
  icon?: LucideIcon
  dot?: boolean
  className?: string
}

export function Badge({ label, variant = 'neutral', icon, dot, className }: Props) {
  const look = VARIANTS[variant]
  return (
    <View
      className={cn(
        'flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
        look.surface,
        className
      )}>
      {dot && <View className={cn('h-2 w-2 rounded-full', look.dot)} />}
      {icon && <Icon as={icon} tone={look.tone} size={14} />}
      <Text tabular variant="caption" className={cn('shrink font-medium', look.text)}>
        {label}
      </Text>
    </View>
  )
}
