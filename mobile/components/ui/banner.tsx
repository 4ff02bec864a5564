import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { View } from 'react-native'
import { cn } from '@/lib/base/theme/cn'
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
        'flex-row flex-wrap items-center justify-end rounded-lg border border-warn/40 bg-panel',
        className
      )}>
      <View className="min-w-52 flex-1 flex-row items-center gap-3 p-3">
        <Icon as={icon} tone="warn" />
        <Text role="alert" className="flex-1 text-sm">
          {text}
        </Text>
      </View>
      {action && <Button variant="link" className="px-3" {...action} />}
    </View>
  )
}
