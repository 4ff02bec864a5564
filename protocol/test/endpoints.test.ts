import { expect, test } from 'vitest'
import { endpointPath, endpoints } from '../src'

test('an id stays within its part of the path', () => {
  expect(endpointPath('getSettings', { id: '../a?b#$&' })).toBe(
    '/devices/..%2Fa%3Fb%23%24%26/settings'
  )
})

test('a query reaches its schema as it was given, without what is undefined', () => {
  const query = { from: '2026-01-01T02:00:00+02:00', to: undefined, channel: 0, limit: 1 }
  const { searchParams } = new URL(endpointPath('listClips', { id: 'a', query }), 'http://nas')
  expect(endpoints.listClips.query.parse(Object.fromEntries(searchParams))).toStrictEqual({
    from: '2026-01-01T00:00:00.000Z',
    channel: 0,
    limit: 1,
  })
  expect(endpointPath('listDevices', { query: { withRemoved: undefined } })).toBe('/devices')
})

test('no two endpoints share a method and a path', () => {
  const routes = Object.values(endpoints).map(({ method, path }) => `${method} ${path}`)
  expect([...new Set(routes)]).toEqual(routes)
})
