import { render } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { Providers } from '@/components/shell/providers'

export function renderWithProviders(ui: ReactElement) {
  return render(ui, { wrapper: Providers })
}
