import type * as Real from 'expo-clipboard'

export const setStringAsync: typeof Real.setStringAsync = jest.fn(async () => true)
