import type { LucideIcon } from 'lucide-react-native'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import Phone from 'lucide-react-native/icons/phone'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import { createContext, use } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import type { Talk, TalkState } from './talk'

export const TalkContext = createContext<Talk | null>(null)

export function useTalk() {
  return use(TalkContext)!
}

export function useTalkState<Value>(select: (state: TalkState) => Value) {
  return useStore(useTalk().store, select)
}

export interface TalkAction {
  name: 'talk' | 'call'
  icon: LucideIcon
  label: string
  active: boolean
  disabled?: boolean
  onPress(): void
  hold?: { start(): void; end(): void }
}

/** The Talk button, and a doorbell's Call button. A call shows only the button that ends it. */
export function useTalkActions(): TalkAction[] {
  const { t } = useTranslation()
  const { device, view } = useLive()
  const talk = useTalk()
  const { mode, accepted } = useStore(talk.store)
  const hasSpeaker = useLiveState((state) => state.hasSpeaker)
  const isOutOfReach = useLiveState(
    ({ phase }) => phase === 'device_offline' || phase === 'phone_offline' || phase === 'no_channel'
  )
  const activeLabel = mode && t(accepted ? `talk.active.${mode}` : 'talk.connecting')

  if (mode === 'call') {
    const onPress = () => {
      talk.stop()
      view.setMuted(true)
    }
    return [{ name: 'call', icon: PhoneOff, label: activeLabel!, active: true, onPress }]
  }

  if (!hasSpeaker && !mode) {
    const onPress = () => talk.stop('no_speaker')
    return [{ name: 'talk', icon: MicOff, label: t('talk.noSpeaker'), active: false, onPress }]
  }

  const speak: TalkAction = {
    name: 'talk',
    icon: Mic,
    label: activeLabel ?? t('talk.talk'),
    active: mode !== null,
    disabled: isOutOfReach && !mode,
    onPress: () => (mode ? talk.stop() : void talk.start('toggle')),
    hold: {
      start: () => void talk.start('hold'),
      end: () => talk.store.getState().mode === 'hold' && talk.stop(),
    },
  }
  const call: TalkAction = {
    name: 'call',
    icon: Phone,
    label: t('talk.call'),
    active: false,
    disabled: isOutOfReach,
    onPress: () => void talk.start('call'),
  }
  return device.type === 'doorbell' ? [speak, call] : [speak]
}
