import { useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useToast } from '@/lib/toast'
import { Text } from './text'

const SHOWN_MS = 2500
const READING_MS_PER_CHARACTER = 50
const ABOVE_TAB_BAR = 76

export function ToastHost() {
  const toast = useToast((state) => state.toast)
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const shownMs = SHOWN_MS + toast.text.length * READING_MS_PER_CHARACTER
    const timer = setTimeout(() => useToast.setState({ toast: null }), shownMs)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <View
      role="status"
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + ABOVE_TAB_BAR, pointerEvents: 'none' }}>
      {toast && (
        <View className="max-w-form rounded-lg border border-muted bg-ink px-4 py-3">
          <Text variant="label" className="text-page">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  )
}
