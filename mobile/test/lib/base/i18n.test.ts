import { getLocales } from 'expo-localization'
import { formatBytes, formatRelative } from '@/lib/base/format'
import { i18n } from '@/lib/base/i18n'
import { en } from '@/lib/base/i18n/en'
import { es } from '@/lib/base/i18n/es'
import { endSession, saveSession } from '@/lib/base/session'
import { dayLabel } from '@/lib/gallery/describe'
import { makeSession, SERVER } from '@/test/support/fixtures'

function placeholdersByKey(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value !== '', (value.match(/{{.*?}}/g) ?? []).sort()]]
      : placeholdersByKey(value, `${path}${key}.`)
  )
}

function signInWith(locale: string) {
  const session = makeSession()
  saveSession({ ...session, user: { ...session.user, locale }, server: SERVER })
}

function phoneSpeaks(...tags: string[]) {
  const parts = tags.map((tag) => tag.split('-'))
  getLocales.mockReturnValue(
    parts.map(([languageCode, regionCode]) => ({ languageCode, regionCode }))
  )
}

test('Spanish has every English text, with the same placeholders', () => {
  expect(placeholdersByKey(es).sort()).toEqual(placeholdersByKey(en).sort())
})

test.each([
  [['es-MX'], '', 'es-MX'],
  [['ca-ES', 'es-ES'], '', 'es-ES'],
  [['de-DE'], '', 'en-DE'],
  [['es'], 'fr', 'es'],
  [['es-ES'], 'en', 'en-ES'],
])('a phone in %j with a profile in "%s" uses %s', (phone, profile, tag) => {
  phoneSpeaks(...phone)
  signInWith(profile)
  expect(i18n.language).toBe(tag)
})

test('dates, ages, numbers and plurals follow the language, until sign-out', () => {
  const now = new Date(2026, 5, 1).getTime()
  const samples = () => [
    dayLabel(new Date(2025, 0, 6).getTime(), now),
    formatRelative(now - 3 * 3_600_000, now),
    formatBytes(1500),
    i18n.t('gallery.delete.title', { count: 12_000 }),
  ]
  phoneSpeaks('en-ES')
  signInWith('es')
  expect(samples()).toEqual([
    '6 de enero de 2025',
    'hace 3 horas',
    '1,5 kB',
    '¿Eliminar 12.000 capturas?',
  ])
  phoneSpeaks('en-US')
  endSession()
  expect(samples()).toEqual(['January 6, 2025', '3 hours ago', '1.5 kB', 'Delete 12,000 captures?'])
})
