import type { Device } from '@homecam/protocol'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { countOnCamera } from '@/lib/captures'

interface Props {
  device: Device
  busy: boolean
  disabled: boolean
  onConfirm(): void
}

export function RemoveButton({ device, onConfirm, ...state }: Props) {
  const { t } = useTranslation()
  const [question, setQuestion] = useState<{ onCamera: number }>()
  const count = question?.onCamera ?? 0
  const warning = count > 0 ? `${t('devices.remove.onCamera', { count })}\n\n` : ''
  return (
    <>
      <Button
        {...state}
        variant="danger"
        icon={Trash}
        label={t('devices.remove.action')}
        onPress={() => setQuestion({ onCamera: countOnCamera(device.id) })}
      />
      <ConfirmDialog
        open={question !== undefined}
        title={t('devices.remove.title', { name: device.name })}
        message={warning + t('devices.remove.message')}
        confirmLabel={t(count > 0 ? 'devices.remove.confirmAnyway' : 'devices.remove.confirm')}
        onConfirm={onConfirm}
        onClose={() => setQuestion(undefined)}
      />
    </>
  )
}
