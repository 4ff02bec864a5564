import type * as Real from 'expo-secure-store'

const items = new Map<string, string>()

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: typeof Real.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1
export const getItem: typeof Real.getItem = (key) => items.get(key) ?? null
export const setItem: typeof Real.setItem = (key, value) => void items.set(key, value)
