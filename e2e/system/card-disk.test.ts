import { execFileSync } from 'node:child_process'
import { readdirSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { expect, test } from 'vitest'
import { nameOf } from '../../camera/src/card/segment'
import { Account } from '../support/account'
import { startServer } from '../support/homecam'
import { rigForTest } from '../support/vitest-rig'
import { startDoorbell } from './support/doorbell'
import { smallDisk } from './support/small-disk'

const MB = 1_000_000
const OLD = { count: 30, owner: '0a1b2c3d', bytes: MB }

test('a card keeps its footage through a missing disk, a missing size and a full disk', async () => {
  const rig = rigForTest()
  const disk = await smallDisk(rig, 2000 * MB)
  const mountPoint = rig.newFolder('mount')
  const inside = (...command) => execFileSync(disk.enter[0], [disk.enter[1], ...command])
  const mount = () => inside('mount', '--bind', dirname(disk.launch.data), mountPoint)
  mount()
  const account = await Account.signUp((await startServer(rig)).url)
  const args = ['--card', join(mountPoint, 'porch'), '--card-size', '500MB']
  const camera = await startDoorbell(rig, account, { prefix: disk.enter, args })
  const device = () => account.device(camera.deviceId)
  const command = camera.options.command.slice(0, -2)
  const restartWith = (...more) => {
    camera.options.command = [...command, ...more]
    return camera.restart()
  }
  const folder = disk.reach('porch', 'homecam-recordings')
  const kept = () => readdirSync(folder).filter((name) => name.includes(OLD.owner)).length
  await camera.stop()
  for (let number = 0; number < OLD.count; number++) {
    const name = nameOf({ ...OLD, number, channel: 0, start: 0, end: 1, finished: true })
    writeFileSync(join(folder, name), Buffer.alloc(OLD.bytes))
  }

  inside('umount', mountPoint)
  await restartWith()
  await expect.poll(device).toMatchObject({ cardState: 'error' })
  expect(readdirSync(mountPoint)).toEqual([])
  mount()
  await expect.poll(device).toMatchObject({ cardState: 'ok', cardFreeMb: expect.closeTo(469, -1) })

  await restartWith('--card-size', '20MB')
  const [, code] = await camera.waitUntil('a code', () =>
    /--confirm-card-size (\w+)/.exec(camera.log)
  )
  expect(kept()).toBe(OLD.count)

  disk.fill()
  await expect.poll(device).toMatchObject({ cardState: 'full', cardCrowded: true })
  expect(kept()).toBeGreaterThanOrEqual(OLD.count - 3)
  disk.free()
  await expect.poll(device).toMatchObject({ cardState: 'ok', cardCrowded: false })

  await restartWith('--card-size', '20MB', '--confirm-card-size', code)
  await expect.poll(kept).toBe(19)
  await expect.poll(() => camera.log).toMatch(/Deleted \d+ segments .* from the card to make room/)
})
