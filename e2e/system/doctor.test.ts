import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { startClockSource } from '../support/clock-source'
import { homecam, type Launch } from '../support/homecam'
import { startMediaMtx } from '../support/mediamtx'
import { HOME_ADDRESS } from '../support/network/hosts'
import { block, PUBLIC } from '../support/network/internet'
import { homeServer } from '../support/network/layouts'
import type { Rig } from '../support/rig'
import { rigForTest } from '../support/vitest-rig'

const PASSWORD = 'p@ss#1/word'
const SMALL = { width: 416, height: 240, fps: 10, kbps: 200, keyframeSeconds: 1 }

test('it describes each stream, and says what to change on the camera', async () => {
  const rig = rigForTest()
  const rtsp = await startMediaMtx(rig, { password: PASSWORD })
  const streams = {
    good: { sound: true, encoderArgs: ['-c:a', 'pcm_alaw', '-ar', '8000'] },
    slow: { width: 832, height: 480, keyframeSeconds: 3, encoderArgs: ['-bf', '2'] },
    hevc: { encoderArgs: ['-c:v', 'libx265', '-x265-params', 'keyint=10:log-level=error'] },
  }
  await Promise.all(
    Object.entries(streams).map(([stream, options]) =>
      startClockSource(rig, rtsp, { ...SMALL, ...options, stream })
    )
  )
  const working = Object.keys(streams).map(rtsp.readUrl)
  const broken = [rtsp.readUrl('good').replace(PASSWORD, `${PASSWORD}2`), rtsp.readUrl('none')]
  const withSources = (sources) => doctor(rig, { env: { HOMECAM_SOURCE: sources.join('\n') } })
  const [passed, failed] = await Promise.all([withSources(working), withSources(broken)])

  expect(passed.exitCode, passed.log).toBe(0)
  expect(passed.about('Source 1')).toMatch(
    /^ {2}ok .* H\.264, 416x240, 10 frames a second, a keyframe every 1\.\d s, no B-frames, G\.711 sound$/
  )
  expect(passed.about('Source 2')).toMatch(
    /832x480.*every 3\.\d s, B-frames, no sound.*Switch B-frames off.*2 s or less.*--substream/s
  )
  expect(passed.about('Source 3')).toMatch(/H\.265, 416x240.*Set the camera to H\.264/s)
  expect(failed.exitCode).toBe(1)
  expect(failed.about('Source 1')).toMatch(/FAIL .* refused the user name or password/)
  expect(failed.about('Source 2')).toMatch(/FAIL .* has no stream at that path/)
  expect(passed.log + failed.log).not.toContain('ss#1')
})

test('it opens a relayed port on the server, and finds a closed port from outside', async () => {
  const rig = rigForTest()
  const { internet, server } = await homeServer(rig)
  const { prefix } = await internet.join('stranger')
  const fromOutside = (...args: string[]) => doctor(rig, { prefix, args })
  const secretFile = rig.file('relay.secret')
  writeFileSync(secretFile, 'not the secret', { mode: 0o600 })

  const [atHome, away, wrongSecret] = await Promise.all([
    doctor(rig, { env: { HOMECAM_DATA: server.data, HOMECAM_PORT: String(server.port) } }),
    fromOutside('--public-address', PUBLIC.home),
    fromOutside('--relay-host', PUBLIC.home, '--relay-secret-file', secretFile),
  ])
  expect(atHome.exitCode, atHome.log).toBe(0)
  expect(atHome.about('Server')).toMatch(/is a Home Camera server.*ok +Its WebSocket answers/s)
  expect(atHome.about('Relay')).toContain(`${HOME_ADDRESS}:3478 opened a port on ${PUBLIC.home}`)
  expect(atHome.about('Relay')).toMatch(/skip +No relay answers.*From elsewhere/s)
  expect(away.exitCode, away.log).toBe(0)
  expect(away.about('Relay')).toMatch(/ok +A relay answers.*skip +No login here/s)
  expect(wrongSecret.about('Relay')).toMatch(/FAIL .* refuses the server's login/)

  block(internet.router, 'udp dport 3478')
  const closed = await fromOutside('--public-address', PUBLIC.home)
  expect(closed.exitCode).toBe(1)
  expect(closed.about('Relay')).toMatch(/FAIL +No relay answers over UDP.*let port 3478 through/s)
})

async function doctor(rig: Rig, launch: Launch) {
  const env = { HOME: rig.root, ...launch.env }
  const program = await rig.start(homecam(['doctor'], { ...launch, env }))
  const [exitCode] = await once(program.child, 'close')
  const about = (title: string) => program.stdout.split(`${title}\n`)[1].split('\n\n')[0]
  return { exitCode, log: program.log, about }
}
