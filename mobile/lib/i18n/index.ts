import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { auth } from './en/auth'
import { captures } from './en/captures'
import { common } from './en/common'
import { devices } from './en/devices'
import { gallery } from './en/gallery'
import { live } from './en/live'

const en = { auth, captures, common, devices, gallery, live }

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React shows every value as text, so escaping here would show the escapes.
  interpolation: { escapeValue: false },
})
