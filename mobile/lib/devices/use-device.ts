import type { Device } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { deviceListQuery, isListed } from './device-list'

export function useDevice(id: string): Device | undefined {
  return useQuery({
    ...deviceListQuery,
    select: (devices) => devices.find((device) => device.id === id && isListed(device)),
  }).data
}
