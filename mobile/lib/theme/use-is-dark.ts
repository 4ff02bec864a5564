import { useColorScheme } from 'react-native'

export function useIsDark() {
  return useColorScheme() === 'dark'
}
