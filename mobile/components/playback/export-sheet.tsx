import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { formatDuration } from '@/lib/base/format'
import type { Span } from '@/lib/playback/footage'
import { secondLabel } from '@/lib/playback/labels'
import { exportChoices } from '@/lib/playback/timeline'
import type { Saving } from '@/lib/playback/use-saving'

interface Props {
  open: boolean
  at: number
  recorded: Span[]
  saving: Saving
  onClose(): void
}

export function ExportSheet({ open, at, recorded, saving, onClose }: Props) {
  const { t } = useTranslation()

  function cancel() {
    saving.cancel()
    onClose()
  }

  return (
    <Sheet open={open} title={t('playback.export')} onClose={cancel}>
      <View className="gap-2">
        <Text className="text-sm text-muted">{t('playback.exportHint')}</Text>
        {saving.busy && <Spinner size="large" className="py-6" />}
        {!saving.busy &&
          exportChoices(recorded, at).map(({ kind, range }) => (
            <Button
              key={`${kind} ${range.end - range.start}`}
              variant="secondary"
              label={t(`playback.ranges.${kind}`, {
                length: formatDuration(range.end - range.start),
                time: secondLabel(range.start),
              })}
              onPress={() => saving.saveRange(range).then(onClose)}
            />
          ))}
      </View>
    </Sheet>
  )
}
