import type { LucideIcon } from 'lucide-react-native'
import type { ComponentType } from 'react'
import { Pressable, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import type { LocalMedia } from '@/lib/gallery/media'

interface ButtonProps {
  icon: LucideIcon
  label: string
  busy?: boolean
  disabled?: boolean
  onPress(): void
}

export interface ActionProps {
  items: LocalMedia[]
  as: ComponentType<ButtonProps>
  onDone?(): void
}

export function PanelButton(props: ButtonProps) {
  return <Button variant="secondary" className="shrink grow px-2" {...props} />
}

export function ViewerButton({ icon, label, busy, disabled, onPress }: ButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={cn(
        'min-h-12 min-w-16 items-center justify-center gap-0.5 rounded-lg px-1 active:opacity-60 web:hover:bg-on-video/10',
        disabled && 'opacity-40'
      )}>
      <View className="h-6 justify-center">
        {busy ? <Spinner tone="on-video" /> : <Icon as={icon} tone="on-video" size={22} />}
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.4} className="text-on-video">
        {label}
      </Text>
    </Pressable>
  )
}
