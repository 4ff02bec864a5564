import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { summaryLabel } from '@/lib/gallery/describe'
import { useLibrary } from '@/lib/gallery/library'
import { leftCaptures } from '@/lib/gallery/owners'
import { PanelButton } from './action-button'
import { DeleteAction } from './delete-action'
import { SaveAction } from './save-action'

/** For the Sign-in screen. It never shows a picture or a device's name. */
export function LeftCaptures() {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const groups = leftCaptures(useLibrary((state) => state.items).values())
  if (groups.length === 0) return null
  return (
    <>
      <Button variant="link" label={t('gallery.left.title')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('gallery.left.title')}>
        {groups.map(({ ownerId, hint, maySave, items }) => (
          <View key={ownerId} className="gap-1 border-t border-border py-3">
            <Text className="font-semibold">{hint ?? t('gallery.left.unknownAccount')}</Text>
            <Text variant="caption">{summaryLabel(items)}</Text>
            <Text className="text-sm">
              {t(maySave ? 'gallery.left.open' : 'gallery.left.sealed')}
            </Text>
            <View className="mt-2 flex-row gap-2">
              {maySave && <SaveAction items={items} as={PanelButton} />}
              <DeleteAction items={items} as={PanelButton} />
            </View>
          </View>
        ))}
      </Sheet>
    </>
  )
}
