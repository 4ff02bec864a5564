import { i18n } from '@/lib/base/i18n'
import { cardReach, cloudReach } from '@/lib/playback/labels'

const FRIDAY = new Date(2025, 2, 21, 15, 30).getTime()
const MINUTE = 60_000
const HOUR = 60 * MINUTE
const DAY = 24 * HOUR
const ago = (ms) => new Date(FRIDAY - ms).toISOString()
const card = (fields) => cardReach({ cardState: 'ok', lastSeenAt: ago(0), ...fields }, FRIDAY)
const back = (ms) => card({ cardOldestAt: ago(ms) }).backTo.replace(/\s/g, ' ')

afterEach(() => i18n.changeLanguage('en'))

test.each([
  [-HOUR, '3:30 PM today, about a second', 'hoy (15:30), cerca de un segundo'],
  [20_000, '3:29 PM today, about 20 seconds', 'hoy (15:29), unos 20 segundos'],
  [59_800, '3:29 PM today, about a minute', 'hoy (15:29), cerca de un minuto'],
  [25 * MINUTE, '3:05 PM today, about 25 minutes', 'hoy (15:05), unos 25 minutos'],
  [70 * MINUTE, '2:20 PM today, about an hour', 'hoy (14:20), cerca de una hora'],
  [16 * HOUR, 'yesterday, about 16 hours', 'ayer, unas 16 horas'],
  [28 * HOUR, 'yesterday, about 28 hours', 'ayer, unas 28 horas'],
  [3 * DAY, 'Tuesday, about 3 days', 'el martes, unos 3 días'],
  [7 * DAY, 'March 14, about 7 days', 'el 14 de marzo, unos 7 días'],
  [30 * DAY, 'February 19, about 4 weeks', 'el 19 de febrero, unas 4 semanas'],
  [90 * DAY, 'December 21, 2024, about 3 months', 'el 21 de diciembre de 2024, unos 3 meses'],
])('footage from %d ms ago goes back to %s', async (ms, english, spanish) => {
  expect(back(ms)).toBe(`Recorded back to ${english}`)
  await i18n.changeLanguage('es')
  expect(back(ms)).toBe(`Hay grabaciones desde ${spanish}`)
})

test('an empty card says so, and one that is not known says nothing', () => {
  expect(card({ cardOldestAt: null })).toEqual({ backTo: 'Nothing recorded yet' })
  expect(card({})).toEqual({})
  for (const cardState of ['none', 'error']) {
    expect(card({ cardState, cardOldestAt: null })).toEqual({})
  }
})

test('a card on a full disk says how little it holds', () => {
  const crowded = { cardState: 'full', cardCrowded: true, cardOldestAt: ago(20_000) }
  expect(card(crowded).shortfall).toMatch(/disk is full, so the card holds only about 20 seconds/)
  for (const unknown of [{ cardState: 'error' }, { cardOldestAt: null }]) {
    expect(card({ ...crowded, ...unknown })).toEqual({
      shortfall: expect.stringMatching(/^The card's disk is full\. Free/),
    })
  }
})

test('a card grows no longer while its device is silent', () => {
  const silent = { cardState: 'full', cardCrowded: true, lastSeenAt: ago(3 * DAY) }
  expect(card({ ...silent, cardOldestAt: ago(3 * DAY + 20_000) })).toEqual({
    backTo: 'Recorded back to Tuesday, about 20 seconds',
    shortfall: expect.stringMatching(/holds only about 20 seconds/),
  })
})

test('a quota is called too small once it has dropped clips, or when it will', () => {
  const plan = { active: true, retentionDays: 30, quotaFull: false, roomForDays: 9.6 }
  const cloud = (change) => cloudReach({ ...plan, oldestAt: ago(3 * DAY), ...change }, FRIDAY)
  expect(cloud({})).toEqual({
    backTo: 'Recorded back to Tuesday, about 3 days',
    shortfall: 'Cloud storage cannot hold 30 days. At this rate it has room for about 10 days.',
  })
  expect(cloud({ quotaFull: true }).shortfall).toMatch(/could not hold 30 days/)
  for (const change of [{ roomForDays: null }, { roomForDays: 29.7 }, { active: false }]) {
    expect(cloud(change).shortfall).toBeUndefined()
  }
})
