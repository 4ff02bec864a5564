import type * as Real from 'expo-sharing'

export const shareAsync: typeof Real.shareAsync = jest.fn(async () => {})
