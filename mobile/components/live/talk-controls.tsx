import { useRef, type ComponentType } from 'react'
import { View, type PressableProps } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { RoundControl } from '@/components/live/round-control'
import { Button } from '@/components/ui/button'
import { useHeldControl } from '@/lib/base/use-held-control'
import { useTalkActions, type TalkAction } from '@/lib/live/talk/use-talk'

const HOLD_MS = 250

type Look = Pick<TalkAction, 'icon' | 'label' | 'active' | 'disabled'>
type ControlProps = Look & Pick<PressableProps, 'onBlur'> & { onPress(): void }

export function TalkButtons() {
  return (
    <View className="flex-row gap-3">
      <Actions as={Wide} />
    </View>
  )
}

export function RoundTalkControls() {
  return <Actions as={Round} />
}

function Wide({ active, ...props }: ControlProps) {
  return (
    <Button
      variant={active ? 'primary' : 'secondary'}
      className="flex-1 gap-1.5 rounded-full px-2 web:select-none"
      {...props}
    />
  )
}

function Round({ active, icon, ...props }: ControlProps) {
  return (
    <RoundControl overPicture face={icon} variant={active ? 'primary' : undefined} {...props} />
  )
}

function Actions({ as: Control }: { as: ComponentType<ControlProps> }) {
  return useTalkActions().map(({ name, hold, ...action }) =>
    hold ? (
      <Holdable key={name} as={Control} hold={hold} {...action} />
    ) : (
      <Control key={name} {...action} />
    )
  )
}

interface HoldableProps extends Look, Required<Pick<TalkAction, 'hold' | 'onPress'>> {
  as: ComponentType<ControlProps>
}

function Holdable({ as: Control, hold, onPress, ...look }: HoldableProps) {
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined)
  const startHold = () => {
    waiting.current = undefined
    hold.start()
  }
  const { gesture, isDown, ...events } = useHeldControl(
    {
      onDown() {
        // In two steps, so that a release that a stall of the app has held up comes between them.
        waiting.current = setTimeout(() => {
          waiting.current = setTimeout(startHold, HOLD_MS / 2)
        }, HOLD_MS / 2)
      },
      onUp(isTap) {
        if (waiting.current === undefined) return hold.end()
        clearTimeout(waiting.current)
        if (isTap) onPress()
      },
      onClick: onPress,
    },
    look.disabled
  )
  return (
    <GestureDetector gesture={gesture}>
      <Control {...look} {...events} active={look.active || isDown} />
    </GestureDetector>
  )
}
