import type { LucideIcon } from 'lucide-react-native'
import { Pressable, View, type PressableProps } from 'react-native'
import { buttonContent, buttonSurface, type ButtonVariant } from '@/components/ui/button-variants'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/base/theme/cn'
import { MAX_FIXED_TEXT_SCALE } from './overlay-text'
import { touches } from './touches'

interface Props extends Pick<PressableProps, 'onBlur' | 'disabled'> {
  /** An icon, or two or three characters. */
  face: LucideIcon | string
  /** The accessible name, which is also shown unless there is a `caption`. */
  label: string
  caption?: string
  variant?: ButtonVariant
  large?: boolean
  filled?: boolean
  /** Looks unavailable, yet takes a press so that it can say why. */
  dimmed?: boolean
  /** Lies on the picture, where there is no room for a caption. */
  overPicture?: boolean
  onPress(): void
}

export function RoundControl(props: Props) {
  const { face, label, caption = label, large, filled, dimmed, overPicture, onPress } = props
  const variant = props.variant ?? (overPicture ? 'overlay' : 'secondary')
  const { tone, text } = buttonContent[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        'items-center gap-1.5 active:opacity-60',
        overPicture ? 'rounded-full' : 'min-w-[64px] rounded-lg'
      )}
      disabled={props.disabled}
      onBlur={props.onBlur}
      onPress={onPress}>
      <View
        className={cn(
          buttonSurface({ variant, disabled: dimmed || props.disabled }),
          'rounded-full',
          large ? 'h-[68px] w-[68px]' : 'h-[48px] w-[48px]',
          !large && !overPicture && 'my-[10px]'
        )}
        aria-hidden
        style={touches.ignore}>
        {typeof face === 'string' ? (
          <Text
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            className={cn('text-sm font-bold', text)}>
            {face}
          </Text>
        ) : (
          <Icon as={face} tone={tone} size={large ? 28 : 22} filled={filled} />
        )}
      </View>
      {!overPicture && (
        <Text variant="caption" className="font-medium text-ink">
          {caption}
        </Text>
      )}
    </Pressable>
  )
}
