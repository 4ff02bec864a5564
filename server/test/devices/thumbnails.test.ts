import { expect, test } from 'vitest'
import { THUMBNAIL_RENEWAL_RATE, THUMBNAIL_STALE_AFTER_MS } from '../../src/limits'
import { JPEG, startHousehold } from '../support/stage'

test('a busy server keeps a fresh thumbnail, but takes a first one and replaces a stale one', async () => {
  const { stage, owner, device } = await startHousehold()
  const [busy, newcomer] = [await stage.pair(owner), await stage.pair(owner)]
  async function isStored({ id, secret }, name: string) {
    const body = Buffer.concat([JPEG, Buffer.from(name)])
    expect((await stage.call('PUT', '/device/thumbnail', { token: secret, body })).status).toBe(204)
    return body.equals((await stage.as(owner, 'GET', `/devices/${id}/thumbnail`)).body)
  }
  async function useUpRenewals() {
    for (let sent = 0; sent < THUMBNAIL_RENEWAL_RATE.limit; sent++) await isStored(busy, 'busy')
  }

  expect([await isStored(device, 'first'), await isStored(device, 'turned')]).toEqual([true, true])
  await useUpRenewals()
  expect([await isStored(device, 'next'), await isStored(newcomer, 'first')]).toEqual([false, true])
  await stage.pass(THUMBNAIL_STALE_AFTER_MS)
  await useUpRenewals()
  expect(await isStored(device, 'later')).toBe(true)
})
