import { spawn } from 'node:child_process'
import type { Duplex } from 'node:stream'

const KEPT_ERROR_CHARACTERS = 2000

/** Input options: start on the first packet, with no probing. */
export const NO_PROBING = words('-probesize 32 -fpsprobesize 0')

export interface Ffmpeg {
  /** 0 is its input, 1 its output, and 3 to 5 are spare. */
  pipe(descriptor: 0 | 1 | 3 | 4 | 5): Duplex
  /** The end of its error output, once it is gone. That may quote a source's address. */
  ended: Promise<string>
  /** Nothing more comes out of its pipes after this call. */
  stop(): Promise<void>
}

/** Each ffmpeg of ours reads or writes a pipe, so it ends with the program, even a killed one. */
export function runFfmpeg(args: string[]): Ffmpeg {
  const child = spawn('ffmpeg', [...words('-nostdin -v error -filter_threads 1'), ...args], {
    stdio: Array(6).fill('pipe'),
    windowsHide: true,
  })
  let errors = ''
  child.on('error', (error) => (errors = `ffmpeg could not be started (${error.message})`))
  child.stderr.on('data', (text) => (errors = (errors + text).slice(-KEPT_ERROR_CHARACTERS)))
  // A broken pipe means that ffmpeg has ended, which `ended` reports.
  for (const pipe of child.stdio) pipe!.on('error', () => {})
  const ended = new Promise<string>((resolve) => child.on('close', () => resolve(errors.trim())))
  return {
    pipe: (descriptor) => child.stdio.at(descriptor) as Duplex,
    ended,
    async stop() {
      child.kill('SIGKILL')
      for (const pipe of child.stdio) pipe!.removeAllListeners('data').destroy()
      await ended
    },
  }
}

/** Splits options that we wrote ourselves. A user's text never goes through here. */
export function words(options: string) {
  return options.trim().split(/\s+/)
}

export function lastLine(errors: string) {
  return errors.split('\n').at(-1) || 'ffmpeg ended'
}
