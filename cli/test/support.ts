import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { callServer } from '@homecam/camera'
import QRCode from 'qrcode'
import { expect, inject, onTestFinished } from 'vitest'

export function newFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'homecam-cli-'))
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }))
  return dir
}

export function makeClip() {
  const file = join(newFolder(), 'clip.mp4')
  const recipe =
    '-v error -f lavfi -i testsrc=s=320x180:r=10:d=2 -c:v libx264 -bf 0 -pix_fmt yuv420p'
  execFileSync('ffmpeg', [...recipe.split(' '), file])
  return file
}

/** Each code for a second, on a dim screen that is small, tilted, mirrored, soft and noisy. */
export async function filmOf(texts: string[]) {
  const dir = newFolder()
  for (const [index, text] of texts.entries()) {
    await QRCode.toFile(join(dir, `${index}.png`), text, { width: 600 })
  }
  const filters = [
    'scale=220:220,format=yuv420p,pad=1280:720:700:300:gray,rotate=0.12,hflip',
    'eq=contrast=0.6,gblur=sigma=0.7,fps=5,noise=alls=12:allf=t',
  ]
  const recipe = `-v error -framerate 1 -i %d.png -vf ${filters.join()} -c:v libx264 -preset ultrafast -crf 28 -g 5 film.mp4`
  execFileSync('ffmpeg', recipe.split(' '), { cwd: dir })
  return join(dir, 'film.mp4')
}

/** Runs the command in a process group of its own, as a terminal would. */
export function homecam(args: string[], env = {}) {
  const child = spawn(process.execPath, [inject('homecam'), ...args], {
    env: { ...process.env, ...env },
    detached: true,
  })
  const signalGroup = (signal) => {
    try {
      return process.kill(-child.pid!, signal)
    } catch {
      return false
    }
  }
  const run = {
    stdout: '',
    stderr: '',
    exitCode: once(child, 'close').then(([code]) => code),
    async printed(pattern: RegExp) {
      await expect.poll(() => run.stdout + run.stderr, { timeout: 90_000 }).toMatch(pattern)
      return pattern.exec(run.stdout + run.stderr)![0]
    },
    /** Only the command is signalled: it has to stop its own children. */
    async interrupt() {
      child.kill('SIGINT')
      expect(await run.exitCode, run.stderr).toBe(0)
      await expect.poll(() => signalGroup(0)).toBe(false)
    },
    async kill() {
      signalGroup('SIGKILL')
      await run.exitCode
    },
  }
  child.stdout.on('data', (text) => (run.stdout += text))
  child.stderr.on('data', (text) => (run.stderr += text))
  onTestFinished(run.kill)
  return run
}

export async function expectOneLine(args: string[], cause: RegExp, env?) {
  const run = homecam(args, env)
  expect(await run.exitCode, run.stderr).toBe(1)
  expect(run.stderr.trim().split('\n')).toEqual([expect.stringMatching(cause)])
}

export async function openAccount(url: string, entry, form: object) {
  const { accessToken: token }: any = await callServer(url, entry, { body: form })
  const call = (name, input = {}): any => callServer(url, name, { ...input, token })
  return {
    call,
    devices: async () => (await call('listDevices')).items,
    remove: (id, query?) => call('removeDevice', { id, query }),
    pairingToken: async (deviceType = 'camera') =>
      (await call('createPairingToken', { body: { deviceType, timeZone: 'UTC' } })).token,
  }
}
