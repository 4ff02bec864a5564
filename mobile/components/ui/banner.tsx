import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import { Button } from './button'
import { Icon } from './icon'
import { Text } from './text'

interface Props {
  text: string
  icon?: LucideIcon
  action?: { label: string; onPress(): unknown }
  className?: string
}

export function Banner({ text, icon = CircleAlert, action, className }: Props) {
  return (
    <View
      className={cn(
        'flex-row items-center gap-3 rounded-lg border border-warn/40 bg-panel pl-3',
        className
      )}>
      <Icon as={icon} tone="warn" />
      <Text role="alert" className={cn('flex-1 py-3 text-sm', !action && 'pr-3')}>
        {text}
      </Text>
      {action && <Button variant="link" className="px-3" {...action} />}
    </View>
  )
}
