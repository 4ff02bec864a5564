import { existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { installPackages } from '../install'

afterEach(() => {
  vi.unstubAllEnvs()
  vi.restoreAllMocks()
})

/** A machine with only these programs, each of which notes its call. */
function machine(programs: string[], { uid = 0, exitCode = 0 } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'homecam-path-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const calls = path.join(folder, 'calls')
  symlinkSync('/bin/sh', path.join(folder, 'sh'))
  for (const name of programs) {
    const script = `#!/bin/sh\necho "${name} $*" >> '${calls}'\nexit ${exitCode}\n`
    writeFileSync(path.join(folder, name), script, { mode: 0o755 })
  }
  vi.stubEnv('PATH', folder)
  vi.spyOn(process, 'getuid').mockReturnValue(uid)
  return {
    said: vi.spyOn(console, 'error').mockImplementation(() => {}),
    calls: () => (existsSync(calls) ? readFileSync(calls, 'utf8').trim().split('\n') : []),
  }
}

test.each([
  ['apt-get', 0, 'apt-get install -y --no-install-recommends ffmpeg'],
  ['dnf', 0, 'dnf install -y ffmpeg'],
  ['pacman', 0, 'pacman -S --needed --noconfirm ffmpeg'],
  ['brew', 501, 'brew install ffmpeg'],
])('installs only what is missing with %s, and says so', async (manager, uid, command) => {
  const { calls, said } = machine([manager, 'turnserver'], { uid })
  await installPackages(['ffmpeg', 'coturn'])
  expect(calls().at(-1)).toBe(command)
  expect(said).toHaveBeenCalledExactlyOnceWith(expect.stringContaining(command))
})

test('runs nothing when nothing is missing', async () => {
  const { calls } = machine(['apt-get', 'ffmpeg', 'ffprobe'])
  await installPackages(['ffmpeg'])
  expect(calls()).toEqual([])
})

test('prints the one command where it may not install', async () => {
  const { calls } = machine(['dnf'], { uid: 1000 })
  await expect(installPackages(['ffmpeg'])).rejects.toThrow("sudo sh -c 'dnf install -y ffmpeg'")
  expect(calls()).toEqual([])
})

test('names the package when there is no package manager', async () => {
  machine([])
  await expect(installPackages(['ffmpeg'])).rejects.toThrow('Install ffmpeg, then try again.')
})

test('stops when the package manager fails', async () => {
  machine(['dnf'], { exitCode: 1 })
  await expect(installPackages(['ffmpeg'])).rejects.toThrow(/failed.*dnf install -y ffmpeg/)
})
