import type { PtzDirection } from '@homecam/protocol'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import type { ButtonVariant } from '@/components/ui/button-variants'
import { IconButton } from '@/components/ui/icon-button'
import type { Hold } from '@/lib/ptz/hold'

const ICONS = { up: ChevronUp, down: ChevronDown, left: ChevronLeft, right: ChevronRight }
/** The eyes are on the picture, so a thumb may wander. */
const WANDER = 80

interface Props {
  dir: PtzDirection
  hold: Hold
  variant: ButtonVariant
  disabled: boolean
}

/** On the web, the gesture also begins and ends with Space or Enter. */
export function Arrow({ dir, hold, variant, disabled }: Props) {
  const { t } = useTranslation()
  const isHeld = useStore(hold.store, ({ held }) => held === dir)
  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .enabled(!disabled)
        .minDuration(0)
        .maxDistance(WANDER)
        .shouldCancelWhenOutside(false)
        .runOnJS(true)
        .onBegin(() => hold.press(dir))
        .onFinalize(() => hold.release(dir)),
    [dir, hold, disabled]
  )
  return (
    <GestureDetector gesture={gesture}>
      <IconButton
        icon={ICONS[dir]}
        label={t(`ptz.turn.${dir}`)}
        variant={isHeld ? 'primary' : variant}
        disabled={disabled}
        onPress={() => hold.click(dir)}
        onBlur={() => hold.release(dir)}
      />
    </GestureDetector>
  )
}
