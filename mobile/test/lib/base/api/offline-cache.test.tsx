import { QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook } from '@testing-library/react-native'
import { alertListQuery, readOfflineCopy } from '@/lib/alerts/lists'
import { forgetServerData, migrateOfflineCache } from '@/lib/base/api/offline-cache'
import { queryClient } from '@/lib/base/api/query-client'
import { endSession } from '@/lib/base/session'
import { findDevice, reloadDevices, storeDevice, useDevices } from '@/lib/devices/device-list'
import { MAX_CACHED_CHARACTERS, useThumbnail } from '@/lib/devices/thumbnails'
import { useNetwork } from '@/lib/platform/network'
import { cache } from '@/lib/platform/storage'
import { fakeServer } from '@/test/support/fake-server'
import { makeDevice, signInAs, uuid } from '@/test/support/fixtures'
import { alertPush } from '@/test/support/pushes'

const porch = makeDevice({ thumbnailAt: '2026-03-01T12:00:00.000Z' })
const { alert } = alertPush()
const THUMBNAIL = `GET /devices/${porch.id}/thumbnail`
const PICTURE = `data:image/jpeg;base64,${btoa('jpeg')}`

const settle = () => act(() => jest.advanceTimersByTimeAsync(10))
const stored = () =>
  cache
    .getAllKeys()
    .map((key) => cache.getString(key))
    .join('')
const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />

let server
beforeEach(() => {
  jest.useFakeTimers()
  queryClient.clear()
  cache.clearAll()
  useNetwork.setState({ offline: false })
  signInAs()
  server = fakeServer({
    'GET /devices': () => ({ items: [porch] }),
    'GET /alerts': () => ({ items: [alert] }),
    [THUMBNAIL]: () => new Response('jpeg'),
  })
})
afterEach(() => jest.useRealTimers())

/** Resolves to the thumbnail that was shown. */
async function loadAll() {
  await reloadDevices()
  await queryClient.prefetchInfiniteQuery(alertListQuery({}))
  const { result, unmount } = renderHook(() => useThumbnail(porch), { wrapper })
  await settle()
  unmount()
  await settle()
  return result.current
}

function firstRenderOffline() {
  queryClient.clear()
  useNetwork.setState({ offline: true })
  const rendered = jest.fn()
  renderHook(() => rendered(useDevices().data, useThumbnail(porch), readOfflineCopy()), {
    wrapper,
  }).unmount()
  return rendered.mock.calls[0]
}

test('what was loaded, or heard on the socket, is there in the first render offline', async () => {
  await loadAll()
  const renamed = { ...porch, name: 'Shed' }
  storeDevice(renamed)
  await settle()
  expect(firstRenderOffline()).toEqual([[renamed], PICTURE, [alert]])
})

test('what release 0.2.0 cached shows after an upgrade offline, and is stored once', () => {
  cache.set('devices', JSON.stringify({ items: [porch] }))
  cache.set('alerts', JSON.stringify({ items: [alert] }))
  cache.set(`thumbnail.${porch.id}`, PICTURE)
  for (let start = 0; start < 2; start++) {
    migrateOfflineCache()
    expect(firstRenderOffline()).toEqual([[porch], PICTURE, [alert]])
    expect(cache.getAllKeys()).toHaveLength(3)
  }
})

test.each(['{"data":', 'null', '{"data":[{"id":1}],"items":[{"id":1}]}'])(
  'an entry that reads %s is ignored',
  async (damaged) => {
    await loadAll()
    for (const key of [...cache.getAllKeys(), 'devices', 'alerts']) cache.set(key, damaged)
    migrateOfflineCache()
    expect(firstRenderOffline()).toEqual([undefined, undefined, []])
  }
)

test('a change writes its own entry alone, and the same data writes nothing', async () => {
  await loadAll()
  const set = jest.spyOn(cache, 'set')
  await loadAll()
  storeDevice(porch)
  await settle()
  expect(set).not.toHaveBeenCalled()
  storeDevice({ ...porch, batteryPct: 5 })
  await settle()
  expect(set.mock.calls).toEqual([[expect.any(String), expect.not.stringContaining(PICTURE)]])
  set.mockRestore()
})

test('only the newest 50 alerts are stored, and no filtered list', async () => {
  const items = Array.from({ length: 60 }, (_, n) => ({ ...alert, id: uuid(n) }))
  server.routes['GET /alerts'] = () => ({ items })
  await queryClient.prefetchInfiniteQuery(alertListQuery({ type: 'motion' }))
  await settle()
  expect(stored()).toBe('')
  await loadAll()
  expect(readOfflineCopy()).toEqual(items.slice(0, 50))
})

test('a thumbnail beyond the cap is shown and not stored', async () => {
  server.routes[THUMBNAIL] = () => new Response('x'.repeat(MAX_CACHED_CHARACTERS))
  expect((await loadAll()).length).toBeGreaterThan(MAX_CACHED_CHARACTERS)
  expect(firstRenderOffline()).toEqual([[porch], undefined, [alert]])
})

test("a removed device's thumbnail goes", async () => {
  await loadAll()
  storeDevice({ ...porch, status: 'removed' })
  await settle()
  expect(stored()).not.toContain(PICTURE)
})

describe('a thumbnail that arrives late', () => {
  let replies
  let card
  async function arrive(index, jpeg) {
    replies[index](new Response(jpeg))
    await settle()
  }

  beforeEach(async () => {
    replies = []
    server.routes[THUMBNAIL] = () => new Promise((resolve) => replies.push(resolve))
    await reloadDevices()
    card = renderHook(useThumbnail, { wrapper, initialProps: porch })
    await settle()
  })

  test('is stored after its card has left the screen', async () => {
    card.unmount()
    await settle()
    await arrive(0, 'jpeg')
    expect(stored()).toContain(PICTURE)
  })

  test('does not replace a newer one', async () => {
    card.rerender({ ...porch, thumbnailAt: '2026-03-01T12:05:00.000Z' })
    await settle()
    await arrive(1, 'jpeg')
    await arrive(0, 'older')
    expect(card.result.current).toBe(PICTURE)
    expect(stored()).toContain(PICTURE)
  })

  test.each([
    ['its device is removed', () => storeDevice({ ...porch, status: 'removed' })],
    ['a sign-out', () => endSession()],
  ])('is dropped after %s', async (_, end) => {
    card.unmount()
    end()
    await arrive(0, 'jpeg')
    expect(queryClient.getQueryData(['thumbnail', porch.id])).toBeUndefined()
    expect(stored()).not.toContain(PICTURE)
  })
})

test('a full store breaks nothing', async () => {
  const warn = jest.spyOn(console, 'warn').mockReturnValue()
  const set = jest.spyOn(cache, 'set').mockImplementation(() => {
    throw new Error('QuotaExceededError')
  })
  expect([await loadAll(), findDevice(porch.id)]).toEqual([PICTURE, porch])
  set.mockRestore()
  warn.mockRestore()
})

test('a write that a sign-out overtakes is dropped', async () => {
  await loadAll()
  storeDevice({ ...porch, name: 'Shed' })
  forgetServerData()
  // Asking makes a new query under the same key.
  expect(findDevice(porch.id)).toBeUndefined()
  await settle()
  expect(cache.getAllKeys()).toEqual([])
})
