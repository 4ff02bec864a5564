import type { LucideIcon } from 'lucide-react-native'
import type { ComponentType } from 'react'
import { useWindowDimensions } from 'react-native'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import type { LocalMedia } from '@/lib/gallery/media'

/** In a narrower window, the selection's bar has no room for an icon before each label. */
const WIDE_PANEL_POINTS = 360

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
  const { width, fontScale } = useWindowDimensions()
  const stacked = width / fontScale < WIDE_PANEL_POINTS
  return <Button variant="secondary" stacked={stacked} className="shrink grow px-2" {...props} />
}

export function ViewerButton(props: ButtonProps) {
  return <Button variant="ghost-overlay" stacked {...props} />
}

export function ViewerIcon({ busy, disabled, ...props }: ButtonProps & { variant?: 'primary' }) {
  return (
    <IconButton variant="ghost-overlay" aria-busy={busy} disabled={disabled || busy} {...props} />
  )
}
