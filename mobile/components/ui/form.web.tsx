import { View } from 'react-native'
import type { FormProps } from './form-props'

/** Password managers look for a real form, and some of them press its submit button. */
export function Form({ onSubmit, children }: FormProps) {
  return (
    <form
      method="post"
      noValidate
      onSubmit={(event) => {
        event.preventDefault()
        onSubmit()
      }}>
      <View className="gap-4">{children}</View>
      <button type="submit" hidden />
    </form>
  )
}
