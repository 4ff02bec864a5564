import { spawnSync } from 'node:child_process'
import { mkdirSync, utimesSync, writeFileSync } from 'node:fs'
import { hostname } from 'node:os'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { lockFolder } from '../../src/disk/data-folder'
import { log, newFolder } from '../device/support'

test('the lock of a killed program is taken over before it goes stale', async () => {
  const dir = newFolder()
  const tomorrow = new Date(Date.now() + 86_400_000)
  mkdirSync(join(dir, 'lock'))
  utimesSync(join(dir, 'lock'), tomorrow, tomorrow)
  writeFileSync(join(dir, 'lock-holder'), `${spawnSync('true').pid} ${hostname()}`)

  const unlock = await lockFolder(dir, log)

  await expect(unlock()).resolves.toBeUndefined()
})
