import { useQuery } from '@tanstack/react-query'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useMMKVBoolean } from 'react-native-mmkv'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/base/theme/cn'
import { useTask } from '@/lib/base/use-task'
import { useLibrary } from '@/lib/gallery/library'
import { useOwnMedia } from '@/lib/gallery/listing'
import { isFinished } from '@/lib/gallery/media'
import { save } from '@/lib/gallery/share'
import { files } from '@/lib/platform/files'
import { storage } from '@/lib/platform/storage'

/** From the first capture until it is dismissed, where a browser may erase the gallery. */
export function KeepNotice({ className }: { className?: string }) {
  const [dismissed, setDismissed] = useMMKVBoolean('keep-notice-dismissed', storage)
  // Live View holds this, so the gallery is listed only while the notice shows.
  const due = useLibrary(({ items }) => !dismissed && items.size > 0)
  const { data: kept } = useQuery({
    queryKey: ['files-kept'],
    queryFn: files.areKept,
    enabled: due,
    networkMode: 'always',
  })
  if (!due || kept !== false) return null
  return <Notice className={className} onDismiss={() => setDismissed(true)} />
}

function Notice({ className, onDismiss }: { className?: string; onDismiss(): void }) {
  const { t } = useTranslation()
  const { busy, run } = useTask()
  const items = useOwnMedia().filter(isFinished)
  if (items.length === 0) return null
  return (
    <View
      className={cn(
        'flex-row flex-wrap items-center justify-end rounded-lg border border-warn/40 bg-panel',
        className
      )}>
      <Text aria-live="polite" className="min-w-52 flex-1 px-3 py-1.5 text-sm">
        {t('gallery.keep.message')}
      </Text>
      <View className="max-w-full flex-row items-center">
        <Button
          variant="link"
          className="min-h-11 shrink px-3"
          label={t('gallery.keep.download', { count: items.length })}
          busy={busy}
          onPress={() => void run(() => save(items))}
        />
        <IconButton icon={X} label={t('gallery.keep.dismiss')} onPress={onDismiss} />
      </View>
    </View>
  )
}
