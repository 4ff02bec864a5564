import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form'
import { Field, type FieldProps } from './field'

type Props<Values extends FieldValues, Checked> = FieldProps &
  Pick<UseControllerProps<Values, FieldPath<Values>, Checked>, 'control' | 'name'>

export function FormField<Values extends FieldValues, Checked>({
  control,
  name,
  ...props
}: Props<Values, Checked>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      submitBehavior="submit"
      {...props}
    />
  )
}
