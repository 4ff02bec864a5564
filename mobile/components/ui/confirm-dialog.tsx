import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from './button'
import { Card } from './card'
import { Modal, ModalScroll, ModalTitle, type ModalProps } from './modal'
import { Text } from './text'
import { ToastPlace } from './toast-host'

interface Props extends Omit<ModalProps, 'children'> {
  title: string
  message: string
  confirmLabel: string
  /** A choice that goes with the confirmation. */
  choice?: ReactNode
  onConfirm(): void
}

/** Either button closes it. */
export function ConfirmDialog({
  title,
  message,
  choice,
  confirmLabel,
  onConfirm,
  ...modal
}: Props) {
  const { t } = useTranslation()
  function confirm() {
    modal.onClose()
    onConfirm()
  }
  return (
    <Modal placement="justify-center px-6" {...modal}>
      <Card className="shrink">
        <ModalScroll className="gap-2 p-5">
          <View>
            <ToastPlace />
            <ModalTitle title={title} />
          </View>
          <Text className="text-muted">{message}</Text>
          {choice}
          <View className="mt-4 flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              label={t('common.cancel')}
              className="grow"
              onPress={modal.onClose}
            />
            <Button label={confirmLabel} className="grow" onPress={confirm} />
          </View>
        </ModalScroll>
      </Card>
    </Modal>
  )
}
