import { localeSchema } from '@homecam/protocol'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { Platform } from 'react-native'
import { useSession } from '@/lib/base/session'
import { en } from './en'
import { es } from './es'
import { languageTag } from './language-tag'
import type { Texts } from './texts'

declare module 'i18next' {
  interface CustomTypeOptions {
    /** Given the literal texts, i18next's types would accept only strings as values to fill in. */
    resources: { translation: Texts<typeof en> }
  }
}

/** `language` has the phone's region, such as es-MX, and `resolvedLanguage` has none. */
export const i18n = createInstance()

if (Platform.OS === 'web')
  i18n.on('languageChanged', (tag) => (document.documentElement.lang = tag))

void i18n.use(initReactI18next).init({
  lng: languageTag(useSession.getState().user?.locale),
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  showSupportNotice: false,
  // React shows every value as text, so escaping here would show the escapes.
  interpolation: { escapeValue: false },
})

useSession.subscribe(({ user }) => {
  const tag = languageTag(user?.locale)
  if (tag !== i18n.language) void i18n.changeLanguage(tag)
})

/** The language in use, as the server names it. */
export function currentLocale() {
  return localeSchema.parse(i18n.resolvedLanguage)
}
