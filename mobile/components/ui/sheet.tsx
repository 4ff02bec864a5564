import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './icon-button'
import { Modal, ModalScroll, ModalTitle, type ModalProps } from './modal'
import { ToastPlace } from './toast-host'

export function Sheet({ title, children, ...modal }: ModalProps & { title: string }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <Modal placement="justify-end md:justify-center" {...modal}>
      <View
        className="shrink rounded-t-lg border border-border bg-panel md:rounded-b-lg"
        style={{ paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
          <ToastPlace className="flex-1">
            <ModalTitle title={title} />
          </ToastPlace>
          <IconButton icon={X} label={t('common.close')} onPress={modal.onClose} />
        </View>
        <ModalScroll className="px-4 pb-4">{children}</ModalScroll>
      </View>
    </Modal>
  )
}
