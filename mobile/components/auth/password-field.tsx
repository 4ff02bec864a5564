import { PASSWORD_MIN_LENGTH } from '@homecam/protocol'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { FieldProps } from '@/components/ui/field'
import { FormField } from '@/components/ui/form-field'
import { IconButton } from '@/components/ui/icon-button'

interface Props<Values extends FieldValues> extends FieldProps {
  control: Control<Values>
  name: FieldPath<Values>
  isNew?: boolean
}

export function PasswordField<Values extends FieldValues>({ isNew, ...props }: Props<Values>) {
  const { t } = useTranslation()
  const [revealed, setRevealed] = useState(false)
  return (
    <FormField
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? t('auth.passwordHint', { limit: PASSWORD_MIN_LENGTH }) : undefined}
      secureTextEntry={!revealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={revealed ? EyeOff : Eye}
          label={t(revealed ? 'auth.conceal' : 'auth.reveal')}
          onPress={() => setRevealed(!revealed)}
        />
      }
      {...props}
    />
  )
}
