import { localeSchema } from '@homecam/protocol'
import { getLocales } from 'expo-localization'

/** The profile's language, or else the phone's first that we have, with the phone's region. */
export function languageTag(profileLanguage: string | undefined) {
  const locales = getLocales()
  const wishes = [profileLanguage, ...locales.map(({ languageCode }) => languageCode)]
  const language = wishes.find((wish) => localeSchema.safeParse(wish).success) ?? 'en'
  const region = locales[0].regionCode
  return region ? `${language}-${region}` : language
}
