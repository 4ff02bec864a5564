import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { summaryLabel } from '@/lib/gallery/describe'
import { useLibrary } from '@/lib/gallery/library'
import { knowsPassword } from '@/lib/gallery/owner-proof'
import { leftCaptures, type LeftGroup } from '@/lib/gallery/owners'
import { PanelButton } from './action-button'
import { DeleteAction } from './delete-action'
import { SaveAction } from './save-action'
import { UnlockForm } from './unlock-form'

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
        {groups.map((group) => (
          <Group key={group.ownerId} {...group} />
        ))}
      </Sheet>
    </>
  )
}

/** It is locked again once the sheet closes. */
function Group({ ownerId, hint, maySave, items }: LeftGroup) {
  const { t } = useTranslation()
  const [unlocked, setUnlocked] = useState(false)
  const sealedState = knowsPassword(ownerId) ? 'locked' : 'sealed'
  const state = unlocked ? 'unlocked' : maySave ? 'open' : sealedState
  return (
    <View className="gap-3 border-t border-border py-3">
      <View className="gap-1">
        <Text className="font-semibold">{hint ?? t('gallery.left.unknownAccount')}</Text>
        <Text variant="caption">{summaryLabel(items)}</Text>
        <Text className="text-sm">{t(`gallery.left.${state}`)}</Text>
      </View>
      {state === 'locked' && <UnlockForm ownerId={ownerId} onUnlock={() => setUnlocked(true)} />}
      <View className="flex-row gap-2">
        {(maySave || unlocked) && <SaveAction items={items} as={PanelButton} />}
        <DeleteAction items={items} as={PanelButton} />
      </View>
    </View>
  )
}
