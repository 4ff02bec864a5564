import type { Device } from '@homecam/protocol'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EraseChoice } from '@/components/devices/erasure'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { countOnCamera } from '@/lib/captures'

interface Props {
  device: Device
  busy: boolean
  disabled: boolean
  onConfirm(erase: boolean): void
}

export function RemoveButton({ device, onConfirm, ...state }: Props) {
  const { t } = useTranslation()
  const [question, setQuestion] = useState<{ onCamera: number }>()
  const [erase, setErase] = useState(false)
  const count = question?.onCamera ?? 0
  const warning = count > 0 ? `${t('devices.remove.onCamera', { count })}\n\n` : ''

  function ask() {
    setErase(false)
    setQuestion({ onCamera: countOnCamera(device.id) })
  }

  return (
    <>
      <Button
        {...state}
        variant="danger"
        icon={Trash}
        label={t('devices.remove.action')}
        onPress={ask}
      />
      <ConfirmDialog
        open={question !== undefined}
        title={t('devices.remove.title', { name: device.name })}
        message={warning + t('devices.remove.message')}
        confirmLabel={t(count > 0 ? 'devices.remove.confirmAnyway' : 'devices.remove.confirm')}
        choice={<EraseChoice devices={[device]} value={erase} onChange={setErase} />}
        onConfirm={() => onConfirm(erase)}
        onClose={() => setQuestion(undefined)}
      />
    </>
  )
}
