import { View } from 'react-native'
import type { FormProps } from './form-props'

export function Form({ children }: FormProps) {
  return <View className="gap-4">{children}</View>
}
