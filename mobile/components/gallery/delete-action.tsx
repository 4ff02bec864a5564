import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { useTask } from '@/lib/base/use-task'
import { isArriving, type LocalMedia } from '@/lib/gallery/media'
import { deleteMedia } from '@/lib/captures/delete-media'
import type { ActionProps } from './action-button'

export function DeleteAction({ items, as: Trigger, onDone }: ActionProps) {
  const { t } = useTranslation()
  const { busy, run } = useTask()
  // What the question was about, whatever `items` becomes while it is open.
  const [asked, setAsked] = useState<LocalMedia[]>([])

  return (
    <>
      <Trigger
        icon={Trash}
        label={t('gallery.delete.action')}
        busy={busy}
        disabled={items.length === 0}
        onPress={() => setAsked(items)}
      />
      <ConfirmDialog
        open={asked.length > 0}
        onClose={() => setAsked([])}
        title={t('gallery.delete.title', { count: asked.length })}
        message={t(asked.some(isArriving) ? 'gallery.delete.unfinished' : 'gallery.delete.message')}
        confirmLabel={t('gallery.delete.action')}
        onConfirm={() => void run(() => deleteMedia(asked)).then(onDone)}
      />
    </>
  )
}
