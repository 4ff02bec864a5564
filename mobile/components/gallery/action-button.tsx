import type { LucideIcon } from 'lucide-react-native'
import type { ComponentType } from 'react'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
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

export function ViewerButton(props: ButtonProps) {
  return <Button variant="ghost-overlay" stacked {...props} />
}

export function ViewerIcon({ busy, disabled, ...props }: ButtonProps & { variant?: 'primary' }) {
  return (
    <IconButton variant="ghost-overlay" aria-busy={busy} disabled={disabled || busy} {...props} />
  )
}
