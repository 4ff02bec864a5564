import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { checkFfmpeg } from '../src/doctor/ffmpeg'
import { checkServer } from '../src/doctor/server'
import { checkSource } from '../src/doctor/source'
import { expectOneLine, homecam, newFolder } from './support'

const lines = (findings) => findings.map(({ verdict, text }) => `${verdict} ${text}`).join('\n')

test('ffmpeg that is missing, old or without an encoder fails', async () => {
  expect(lines(await checkFfmpeg())).not.toContain('fail')

  const folder = newFolder()
  vi.stubEnv('PATH', folder)
  onTestFinished(() => void vi.unstubAllEnvs())
  expect(lines(await checkFfmpeg())).toBe('fail ffmpeg is not on PATH')

  const answer = 'ffmpeg version 5.0.1\nlibavformat 59. 16.100\n V....D libx264rgb \n A....D aac '
  for (const name of ['ffmpeg', 'ffprobe']) {
    writeFileSync(join(folder, name), `#!/bin/sh\necho '${answer}'`, { mode: 0o755 })
  }
  const report = lines(await checkFfmpeg())
  expect(report).toMatch(/^fail Version 5.0.1 is too old\nfail libx264 is not among its encoders/)
  expect(report).toContain('warn libvpx')
  expect(report).not.toContain('aac')
})

test('a stand-in passes as a source', async () => {
  const report = lines(await checkSource('stand-in:garage'))
  expect(report).toMatch(/^ok stand-in:garage: .*1280x720/)
  expect(report).not.toContain('fail')
})

test('it tells another site, a proxy without WebSockets and a wrong clock', async () => {
  let body = '<html>'
  const proxy = createServer((_, response) => {
    response.setHeader('Date', new Date(Date.now() - 3_600_000).toUTCString()).end(body)
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void proxy.close())
  const address = `127.0.0.1:${proxy.address().port}`

  expect(lines(await checkServer(address))).toMatch(/^fail .* not answer like a Home Camera server/)
  expect(lines(await checkServer(`https://${address}`))).toMatch(/^fail .* plain HTTP on that port/)
  body = JSON.stringify({ status: 'ok', signUp: 'invitation' })
  expect(lines(await checkServer(address))).toMatch(
    /^ok .*\nfail Its WebSocket does not open .*\nwarn Its clock is 3[56]\d\d s behind/
  )

  await once(proxy.close(), 'close')
  expect(lines(await checkServer(address, true))).toMatch(/^fail .*ECONNREFUSED/)
})

test('it reads a named settings file, and repeats no password from it', async () => {
  const HOME = newFolder()
  const HOMECAM_ENV_FILE = join(HOME, 'camera.env')
  await expectOneLine(['doctor'], /ENOENT.*camera\.env/, { HOME, HOMECAM_ENV_FILE })

  const settings = ["HOMECAM_SOURCE='rtsp:/me:hunter#2@cam'", 'HOMECAM_SERVER=http://home.invalid']
  writeFileSync(HOMECAM_ENV_FILE, settings.join('\r\n'))
  const run = homecam(['doctor'], { HOME, HOMECAM_ENV_FILE })
  expect(await run.exitCode).toBe(1)
  expect(run.stdout).toMatch(
    /FAIL +The source is no address, and does not exist.*FAIL +Plain HTTP is only/s
  )
  expect(run.stdout + run.stderr).not.toContain('hunter')
})
