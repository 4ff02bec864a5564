import { router } from 'expo-router'
import { dialogDismissals } from '@/lib/base/navigation'
import { findDevice } from '@/lib/devices/device-list'
import { viewFor } from './live-view'

/** Opens on top of the present screen, which keeps its recording or its half-filled form. */
export function openLiveView(id: string, params: { talk?: '1' } = {}) {
  if (findDevice(id)) viewFor(id).preload()
  dialogDismissals.emit()
  router.navigate(
    { pathname: '/live/[id]', params: { id, ...params } },
    { dangerouslySingular: true }
  )
}
