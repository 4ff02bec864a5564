import Svg, { Circle, Path } from 'react-native-svg'
import { useColors } from '@/lib/base/theme/use-colors'

/** A house with a lens. `assets/icon.png` and `assets/mark.png` are this drawing. */
export function Mark({ size }: { size: number }) {
  const { accent, page } = useColors()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M32 8 56 27V56H8V27Z"
        fill={accent}
        stroke={accent}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={37} r={12} fill="none" stroke={page} strokeWidth={4} />
      <Circle cx={32} cy={37} r={5} fill={page} />
    </Svg>
  )
}
