import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { auth } from './en/auth'
import { captures } from './en/captures'
import { common } from './en/common'
import { devices } from './en/devices'
import { gallery } from './en/gallery'
import { live } from './en/live'

const en = { auth, captures, common, devices, gallery, live }

/** Given the literal texts, i18next's types would accept only strings as values to fill in. */
type Texts<Tree> = { [Key in keyof Tree]: Tree[Key] extends string ? string : Texts<Tree[Key]> }

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts<typeof en> }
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
