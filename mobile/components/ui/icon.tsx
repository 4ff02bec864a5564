import type { LucideIcon } from 'lucide-react-native'
import type { ColorName } from '@/lib/base/theme/tokens'
import { useColors } from '@/lib/base/theme/use-colors'

interface Props {
  as: LucideIcon
  tone?: ColorName
  size?: number
  filled?: boolean
}

export function Icon({ as: Glyph, tone = 'ink', size = 20, filled }: Props) {
  const color = useColors()[tone]
  return <Glyph aria-hidden color={color} fill={filled ? color : 'none'} size={size} />
}
