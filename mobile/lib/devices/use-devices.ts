import { useQuery } from '@tanstack/react-query'
import { deviceListQuery, isListed } from './device-list'

export function useDevices() {
  return useQuery({ ...deviceListQuery, select: (devices) => devices.filter(isListed) })
}
