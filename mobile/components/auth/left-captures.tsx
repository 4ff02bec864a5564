import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PanelButton } from '@/components/gallery/action-button'
import { DeleteAction } from '@/components/gallery/delete-action'
import { SaveAction } from '@/components/gallery/save-action'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { summaryLabel } from '@/lib/gallery/describe'
import { useLibrary } from '@/lib/gallery/library'
import { checkPassword, knowsPassword, leftCaptures, type LeftGroup } from '@/lib/gallery/owners'
import { PasswordForm } from './password-form'

/** For the Sign-in screen. It never shows a picture or a device's name. */
export function LeftCaptures() {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const groups = leftCaptures(useLibrary((state) => state.items).values())
  if (groups.length === 0) return null
  return (
    <>
      <Button variant="link" label={t('auth.left.title')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('auth.left.title')}>
        {groups.map((group) => (
          <Group key={group.ownerId} {...group} />
        ))}
      </Sheet>
    </>
  )
}

/** It is locked again once the sheet closes. */
function Group({ ownerId, hint, items }: LeftGroup) {
  const { t } = useTranslation()
  const [state, setState] = useState<'locked' | 'unlocked' | 'noPassword'>(() =>
    knowsPassword(ownerId) ? 'locked' : 'noPassword'
  )

  function unlock(password: string) {
    const verdict = checkPassword(ownerId, password)
    return verdict === 'right' ? setState('unlocked') : t(`auth.left.${verdict}`)
  }

  return (
    <View className="gap-3 border-t border-border py-3">
      <View className="gap-1">
        <Text className="font-semibold">{hint ?? t('auth.left.unknownAccount')}</Text>
        <Text variant="caption">{summaryLabel(items)}</Text>
        <Text className="text-sm">{t(`auth.left.${state}`)}</Text>
      </View>
      {state === 'locked' ? (
        <PasswordForm action={t('auth.left.unlock')} check={unlock} />
      ) : (
        <View className="flex-row gap-2">
          {state === 'unlocked' && <SaveAction items={items} as={PanelButton} />}
          <DeleteAction items={items} as={PanelButton} />
        </View>
      )}
    </View>
  )
}
