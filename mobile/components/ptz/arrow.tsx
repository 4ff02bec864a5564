import type { PtzDirection } from '@homecam/protocol'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useTranslation } from 'react-i18next'
import { GestureDetector } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import type { ButtonVariant } from '@/components/ui/button-variants'
import { IconButton } from '@/components/ui/icon-button'
import { useHeldControl } from '@/lib/base/use-held-control'
import type { Hold } from '@/lib/live/pan-tilt'

const ICONS = { up: ChevronUp, down: ChevronDown, left: ChevronLeft, right: ChevronRight }

interface Props {
  dir: PtzDirection
  hold: Hold
  variant: ButtonVariant
  disabled: boolean
}

export function Arrow({ dir, hold, variant, disabled }: Props) {
  const { t } = useTranslation()
  const isHeld = useStore(hold.store, ({ held }) => held === dir)
  const { gesture, onPress, onBlur } = useHeldControl(
    { onDown: () => hold.press(dir), onUp: () => hold.release(dir), onClick: () => hold.step(dir) },
    disabled
  )
  return (
    <GestureDetector gesture={gesture}>
      <IconButton
        icon={ICONS[dir]}
        label={t(`ptz.turn.${dir}`)}
        variant={isHeld ? 'primary' : variant}
        disabled={disabled}
        onPress={onPress}
        onBlur={onBlur}
      />
    </GestureDetector>
  )
}
