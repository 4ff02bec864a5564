import * as Dialog from '@rn-primitives/dialog'
import { useEffect, type ReactNode } from 'react'
import { KeyboardAvoidingView, Platform, ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { dialogDismissals } from '@/lib/base/navigation'
import { cn } from '@/lib/base/theme/cn'
import { MicrophoneBadge } from './microphone-badge'

const MAX_HEIGHT_SHARE = 0.9

export interface ModalProps {
  open: boolean
  onClose(): void
  children: ReactNode
}

/** What sheets and dialogs share: the scrim, the focus trap, the keyboard and the ways out. */
export function Modal({ open, onClose, children, placement }: ModalProps & { placement: string }) {
  useEffect(() => (open ? dialogDismissals.on(onClose) : undefined), [open, onClose])
  const { height } = useWindowDimensions()
  const { top } = useSafeAreaInsets()
  if (!open) return null
  return (
    <Dialog.Root open onOpenChange={onClose} className="absolute">
      <Dialog.Portal>
        <Dialog.Overlay
          tabIndex={-1}
          // On the web the primitive leaves a press on the scrim to us.
          onPress={(event) => {
            if (Platform.OS === 'web' && event.target === event.currentTarget) onClose()
          }}
          className={cn('absolute inset-0 bg-video/60 web:fixed web:cursor-default', placement)}>
          <KeyboardAvoidingView
            behavior="padding"
            className="w-full max-w-lg shrink self-center"
            style={{ marginTop: top }}>
            <Dialog.Content
              className="shrink"
              style={{ maxHeight: MAX_HEIGHT_SHARE * (height - top) }}>
              {children}
            </Dialog.Content>
          </KeyboardAvoidingView>
          <MicrophoneBadge className="absolute self-center" style={{ top: top + 4 }} />
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  )
}

/** On a phone the dialog claims any touch that nothing in it takes, and then nothing scrolls. */
export function ModalScroll({ className, children }: { className: string; children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      <View className={className} onStartShouldSetResponder={() => true}>
        {children}
      </View>
    </ScrollView>
  )
}

export function ModalTitle({ title }: { title: string }) {
  return <Dialog.Title className="shrink text-lg font-semibold text-ink">{title}</Dialog.Title>
}
