import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

export async function ffmpeg(args: string[], input?: Uint8Array) {
  const running = promisify(execFile)('ffmpeg', ['-hide_banner', '-nostats', ...args], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  })
  // If ffmpeg stops reading early, its exit code tells why.
  running.child.stdin!.on('error', () => {}).end(input)
  const { stdout, stderr } = await running
  return { stdout, stderr: stderr.toString() }
}

/** Runs ffmpeg to its end. Fails if it reports any error. */
export async function ffmpegOutput(args: string[], input?: Uint8Array) {
  const { stdout, stderr } = await ffmpeg(['-v', 'error', ...args], input)
  if (stderr) throw new Error(stderr)
  return stdout
}
