import { useQuery } from '@tanstack/react-query'
import { deviceListQuery } from './device-list'

export function useDevices() {
  return useQuery(deviceListQuery)
}
