import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/lib/base/theme/cn'

/** A centred column, inside a Screen, that scrolls and stays above the keyboard. */
export function FormColumn({ className, children }: { className?: string; children: ReactNode }) {
  const { top } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={cn('w-full max-w-form grow gap-4 self-center p-4', className)}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  )
}
