import Download from 'lucide-react-native/icons/download'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { useTask } from '@/lib/base/use-task'
import { isFinished } from '@/lib/gallery/media'
import { save } from '@/lib/gallery/share'
import { photoLibrary } from '@/lib/platform/share'
import type { ActionProps } from './action-button'

export function SaveAction({ items, as: Trigger, onDone }: ActionProps) {
  const { t } = useTranslation()
  const { busy, run } = useTask()
  const [refused, setRefused] = useState(false)

  async function saveItems() {
    if ((await save(items)) === 'refused') setRefused(true)
    else onDone?.()
  }

  return (
    <>
      <Trigger
        icon={Download}
        label={t(`gallery.save.${photoLibrary.destination}`)}
        busy={busy}
        disabled={!items.some(isFinished)}
        onPress={() => void run(saveItems)}
      />
      <ConfirmDialog
        open={refused}
        onClose={() => setRefused(false)}
        title={t('gallery.save.refusedTitle')}
        message={t('gallery.save.refusedMessage')}
        confirmLabel={t('gallery.save.openSettings')}
        onConfirm={() => void Linking.openSettings()}
      />
    </>
  )
}
