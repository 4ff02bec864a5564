import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'

export const useToast = create<{ toast: { text: string } | null }>(() => ({ toast: null }))

export function showToast(text: string) {
  useToast.setState({ toast: { text } })
  AccessibilityInfo.announceForAccessibility(text)
}
