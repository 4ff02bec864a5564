import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test, vi } from 'vitest'
import { CONFIG_FILE, ConfigStore } from '../../src/device/config-store'
import { log, newFolder } from './support'

test('each change is announced once, the last is kept, and a damaged file stops nothing', async () => {
  const dir = newFolder()
  writeFileSync(join(dir, CONFIG_FILE), '{')
  const store = await ConfigStore.open(dir, log)
  const changed = vi.fn()
  store.changes.on(changed)
  for (const rotation of [0, 90, 90, 270] as const) {
    store.set({ ...store.current, orientation: { rotation, flipped: false } })
  }
  await store.close()
  expect(changed.mock.calls.map(([{ orientation }]) => orientation.rotation)).toEqual([90, 270])
  expect((await ConfigStore.open(dir, log)).current).toEqual(store.current)
})
