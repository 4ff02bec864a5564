import { setImmediate } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { FILES_AT_ONCE, severalAtOnce } from '../../src/base/concurrency'

test('after a failure no more work starts, and what is under way ends first', async () => {
  const items = Array.from({ length: 3 * FILES_AT_ONCE }, (_, index) => index)
  const ended: number[] = []
  const all = severalAtOnce(items, async (item) => {
    if (item === 0) throw new Error('The store is away')
    await setImmediate()
    ended.push(item)
  })
  await expect(all).rejects.toThrow('The store is away')
  expect(ended).toEqual(items.slice(1, FILES_AT_ONCE))
})
