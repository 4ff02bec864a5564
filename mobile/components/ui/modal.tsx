import * as Dialog from '@rn-primitives/dialog'
import { useEffect, type ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { cn } from '@/lib/cn'
import { dialogDismissals } from '@/lib/dialog-dismissals'

export interface ModalProps {
  open: boolean
  onClose(): void
  children: ReactNode
}

/** What sheets and dialogs share: the scrim, the focus trap, Escape and Android's back button. */
export function Modal({ open, onClose, children, placement }: ModalProps & { placement: string }) {
  useEffect(() => (open ? dialogDismissals.on(onClose) : undefined), [open, onClose])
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
          <View className="w-full max-w-lg self-center">
            <Dialog.Content>{children}</Dialog.Content>
          </View>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  )
}

export function ModalTitle({ title }: { title: string }) {
  return <Dialog.Title className="shrink text-lg font-semibold text-ink">{title}</Dialog.Title>
}
