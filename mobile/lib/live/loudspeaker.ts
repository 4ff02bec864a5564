import { rtc } from '@/lib/platform/rtc'
import { foregroundChanges, isInForeground } from './link/links'

const audible = new Set<object>()
let isRouted = false

foregroundChanges.on(route)

/** The phone has one sound route, however many views play. */
export function setAudible(view: object, isAudible: boolean) {
  if (isAudible) audible.add(view)
  else audible.delete(view)
  route()
}

/** On Android the route holds the audio focus and a wake lock, which nothing else gives back. */
function route() {
  const isNeeded = audible.size > 0 && isInForeground()
  if (isNeeded === isRouted) return
  isRouted = isNeeded
  rtc.routeToLoudspeaker(isNeeded)
}
