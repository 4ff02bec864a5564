import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { expect, test } from 'vitest'
import { DIST, ROOT } from '../../scripts/paths'
import { Account } from '../support/account'
import { writeClockFile } from '../support/clock-source'
import { descendantsOf, expectGone } from '../support/processes'
import { rigForTest } from '../support/vitest-rig'

async function npmStart() {
  const rig = rigForTest()
  await writeClockFile(rig.file('my video.mp4'), { seconds: 2, fps: 10 })
  const options = ['--json', '--port', '0', '--data', 'kept', '--source', 'my video.mp4']
  const npm = await rig.start({
    name: 'npm start',
    command: ['npm', '--prefix', ROOT, 'start', '--silent', '--', ...options],
    env: { HOMECAM_DIST: DIST },
  })
  await npm.waitForStdout(/\n/)
  return { rig, npm }
}

test('npm start rebuilds nothing, takes paths from where it is typed, and prints only JSON', async () => {
  const { rig, npm } = await npmStart()

  const account = await Account.signIn(JSON.parse(npm.stdout))
  expect(await account.devices()).toMatchObject([{ name: 'Camera', status: 'online' }])
  expect(existsSync(rig.file('kept'))).toBe(true)
  expect(npm.log).not.toMatch(/Building|Installing/)
})

test('Ctrl-C leaves no process behind', async () => {
  const { npm } = await npmStart()
  const processes = descendantsOf(npm.child.pid)
  expect(processes.some(({ command }) => command.includes('ffmpeg'))).toBe(true)

  // A terminal signals every process at once.
  const stopped = npm.stop('SIGINT')
  for (const { pid } of processes) spawnSync('kill', ['-INT', String(pid)])
  await stopped

  await expectGone(processes)
  expect(npm.log).not.toMatch(/^\s+at /m)
})
