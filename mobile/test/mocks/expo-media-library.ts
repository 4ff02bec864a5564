import { PermissionStatus } from 'expo'
import type * as Real from 'expo-media-library'

export const requestPermissionsAsync: typeof Real.requestPermissionsAsync = jest.fn(async () => ({
  granted: true,
  status: PermissionStatus.GRANTED,
  canAskAgain: true,
  expires: 'never' as const,
}))

export const Asset: Pick<typeof Real.Asset, 'create'> = {
  create: jest.fn(async (id) => ({ id }) as Real.Asset),
}
