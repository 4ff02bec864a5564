import { i18n } from '@/lib/i18n'
import type { firstWeekday as native } from './first-weekday'

const MONDAY = 1

/** expo-localization gives a browser none. Intl counts from Monday as 1 to Sunday as 7. */
export const firstWeekday: typeof native = () => {
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
    i18n.language
  )
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7
}
