import { useIsFocused } from 'expo-router'
import { useEffect, useId, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { cn } from '@/lib/base/theme/cn'
import { useToast } from '@/lib/base/toast'
import { Text } from './text'

const SHOWN_MS = 2500
const READING_MS_PER_CHARACTER = 50

/** The last one is in front. A screen's place can appear under an open dialog, so it goes first. */
const usePlaces = create<{ ids: string[] }>(() => ({ ids: [] }))

/** Ends each toast, and shows it at the top of a screen that has no `ToastPlace`. */
export function ToastHost() {
  const toast = useToast((state) => state.toast)
  const placed = usePlaces(({ ids }) => ids.length > 0)
  const { top } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const shownMs = SHOWN_MS + toast.text.length * READING_MS_PER_CHARACTER
    const timer = setTimeout(() => useToast.setState({ toast: null }), shownMs)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <View className="absolute inset-x-4 items-center pt-2" style={{ top, pointerEvents: 'none' }}>
      <Toast text={placed ? undefined : toast?.text} />
    </View>
  )
}

interface PlaceProps {
  /** For a screen's place: false while another screen covers it. A dialog's is always in front. */
  focused?: boolean
  className?: string
  /** A title, which gives way while a toast shows. */
  children?: ReactNode
}

/** A toast takes room in the layout here. One that floated would cover a control on some screen. */
export function ToastPlace({ focused, className, children }: PlaceProps) {
  const id = useId()
  const isLast = usePlaces(({ ids }) => ids.at(-1) === id)
  const text = useToast(({ toast }) => (isLast ? toast?.text : undefined))

  useEffect(() => {
    if (focused === false) return
    usePlaces.setState(({ ids }) => ({ ids: focused ? [id, ...ids] : [...ids, id] }))
    return () => usePlaces.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }))
  }, [id, focused])

  return (
    <View className={className} style={{ pointerEvents: 'none' }}>
      <View className={cn(text !== undefined && 'absolute inset-x-0 opacity-0')}>{children}</View>
      <Toast text={text} />
    </View>
  )
}

/** A screen's title in a row of buttons, which lends its room to toasts. */
export function TitlePlace({ children }: { children: ReactNode }) {
  return (
    <ToastPlace focused={useIsFocused()} className="flex-1">
      {children}
    </ToastPlace>
  )
}

function Toast({ text }: { text?: string }) {
  return (
    <View role="status" className="max-w-full items-start">
      {text !== undefined && (
        <View className="min-h-9 max-w-full justify-center rounded-lg border border-muted bg-ink px-2.5 py-0.5">
          <Text variant="caption" className="font-medium text-page">
            {text}
          </Text>
        </View>
      )}
    </View>
  )
}
