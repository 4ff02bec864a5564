import type { LucideIcon } from 'lucide-react-native'
import { Platform, Pressable, type PressableProps } from 'react-native'
import { cn } from '@/lib/base/theme/cn'
import { Icon } from './icon'
import { Text } from './text'

/** A browser ignores `aria-selected` on a button, and a phone knows no `aria-pressed`. */
const SELECTED_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected'

interface Props extends Omit<PressableProps, 'children'> {
  label: string
  selected?: boolean
  icon?: LucideIcon
}

export function Chip({ label, selected = false, icon, className, ...props }: Props) {
  return (
    <Pressable
      role="button"
      {...{ [SELECTED_STATE]: selected }}
      className={cn(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-full border px-4 active:opacity-60',
        selected ? 'border-ink bg-ink' : 'border-border bg-panel',
        props.disabled && 'opacity-40',
        className
      )}
      {...props}>
      {icon && <Icon as={icon} tone={selected ? 'page' : 'ink'} size={16} />}
      <Text variant="label" numberOfLines={1} className={cn('shrink', selected && 'text-page')}>
        {label}
      </Text>
    </Pressable>
  )
}
