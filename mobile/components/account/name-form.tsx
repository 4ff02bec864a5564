import { profileEditSchema } from '@homecam/protocol'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { z } from 'zod'
import { Button } from '@/components/ui/button'
import { FormError } from '@/components/ui/form-error'
import { FormField } from '@/components/ui/form-field'
import { editProfile } from '@/lib/account/profile'
import { checkedBy, showRefusal } from '@/lib/base/forms'
import { showToast } from '@/lib/base/toast'

const schema = z.object({
  displayName: z
    .string()
    .overwrite((pasted) => pasted.replace(/\s+/g, ' '))
    .pipe(profileEditSchema.shape.displayName.unwrap()),
})

export function NameForm({ displayName, disabled }: { displayName: string; disabled: boolean }) {
  const { t } = useTranslation()
  const form = useForm({
    resolver: checkedBy(schema),
    values: { displayName },
    resetOptions: { keepDirtyValues: true },
  })
  const { errors, dirtyFields, isSubmitting } = form.formState

  const submit = form.handleSubmit(async (edit) => {
    try {
      await editProfile(edit)
      form.reset(edit, { keepDirtyValues: false })
      showToast(t('auth.account.nameSaved'))
    } catch (error) {
      showRefusal(form, error)
    }
  })

  return (
    <View className="gap-3">
      <FormField
        control={form.control}
        name="displayName"
        label={t('auth.account.name')}
        readOnly={disabled}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={disabled ? undefined : submit}
      />
      <FormError error={errors.root} onRetry={submit} />
      {dirtyFields.displayName && (
        <Button
          label={t('auth.account.saveName')}
          busy={isSubmitting}
          disabled={disabled}
          onPress={submit}
        />
      )}
    </View>
  )
}
