import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './icon-button'
import { Modal, ModalTitle, type ModalProps } from './modal'

export function Sheet({ title, children, ...modal }: ModalProps & { title: string }) {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  return (
    <Modal placement="justify-end md:justify-center" {...modal}>
      <View
        className="rounded-t-lg border border-border bg-panel md:rounded-b-lg"
        style={{ maxHeight: 0.9 * (height - insets.top), paddingBottom: insets.bottom }}>
        <View className="flex-row items-center justify-between py-2 pl-4 pr-2">
          <ModalTitle title={title} />
          <IconButton icon={X} label={t('common.close')} onPress={modal.onClose} />
        </View>
        <ScrollView contentContainerClassName="px-4 pb-4">{children}</ScrollView>
      </View>
    </Modal>
  )
}
