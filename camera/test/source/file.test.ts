import { execFileSync, spawn } from 'node:child_process'
import { copyFileSync, writeFileSync } from 'node:fs'
import { once } from 'node:events'
import { UserError } from '@homecam/protocol'
import { expect, onTestFinished, test } from 'vitest'
import { makeClip, scratchFile } from '../support/clips'
import { decodeBrightness, nextFrames, openSource } from '../support/watch-channel'

test('usable H.264 is passed through, and loops on one format without a gap', async () => {
  const { channel } = await openSource(await makeClip({ seconds: 1, options: '-an' }))
  const [original, hd] = await Promise.all([
    nextFrames(channel.original, 25),
    nextFrames(channel.video('hd').buffer, 25),
  ])
  expect(hd[5]).toBe(original[5])
  expect(original[21].data).toEqual(original[11].data)
  expect(new Set(original.map(({ format }) => format)).size).toBe(1)
})

test('a stand-in scene has a picture and sound', async () => {
  const { channel } = await openSource(' Stand-in:Porch ')
  const sd = await nextFrames(channel.video('sd').buffer, 5)
  await nextFrames(channel.aac, 5)
  expect(await decodeBrightness(sd)).toHaveLength(sd.length)
  expect(channel.status).toMatchObject({ fault: null, hasSound: true })
})

test('a file name is only a name', async () => {
  const file = scratchFile("-i concat:a|b %d 'の'.mp4")
  copyFileSync(await makeClip(), file)
  const { channel } = await openSource(file)
  expect((await nextFrames(channel.original, 1))[0].format.width).toBe(320)
})

test('an unusable source is refused with its cause', async () => {
  const [text, playlist] = [scratchFile('notes.mp4'), scratchFile('list.mp4')]
  writeFileSync(text, 'not a video')
  writeFileSync(playlist, `ffconcat version 1.0\nfile '${await makeClip()}'\n`)
  const causes = [
    [scratchFile('gone.mp4'), /does not exist/],
    ['concat:a.mp4|b.mp4', /does not exist/],
    [text, /has no video/],
    [playlist, /has no video/],
    [await makeClip({ options: '-vn' }), /has no video/],
    [await makeClip({ options: '-c:v png -frames:v 1 -an', extension: 'png' }), /has no video/],
    ['ftp://admin:secret@127.0.0.1/a', /must be an rtsp/],
    ['rtsp:/admin:secret@127.0.0.1/a', /does not exist/],
    ['rtsp://admin:secret@', /must look like/],
    ['', /must be an rtsp/],
    ['stand-in:moon', /porch/],
  ]
  for (const [source, cause] of causes) {
    const error = await openSource(source).catch((thrown) => thrown)
    expect(error, source).toBeInstanceOf(UserError)
    expect(error.message).toMatch(cause)
    expect(error.message).not.toContain('secret')
  }
})

test('an unplugged USB camera is a fault that is logged once', async () => {
  const { channel, lines } = await openSource('/dev/video987')
  await expect.poll(() => channel.status.fault).toBe('missing')
  expect(lines).toEqual(['The source /dev/video987 does not exist'])
})

test('no ffmpeg outlives a killed program', async () => {
  const script = `
    const { openChannels } = await import(${JSON.stringify(new URL('../../src/source/index.ts', import.meta.url))})
    const sources = [process.argv[1], 'stand-in:garage']
    const channels = await openChannels({ sources, log: console })
    const buffers = channels.flatMap((channel) => [channel.video('vp8'), channel.opus()])
    await Promise.all(buffers.map(({ buffer }) => new Promise((done) => buffer.arrivals.on(done))))
    process.send('playing')`
  const args = ['--import', 'tsx', '--input-type=module', '-e', script, await makeClip()]
  const program = spawn(process.execPath, args, { stdio: ['ignore', 'ignore', 'inherit', 'ipc'] })
  onTestFinished(() => void program.kill('SIGKILL'))
  await once(program, 'message')
  const ffmpegs = () =>
    String(execFileSync('ps', ['-A', '-o', 'pid=,ppid=,stat=,comm=']))
      .split('\n')
      .map((row) => row.trim().split(/\s+/))
      .filter(([, , state, command]) => command?.endsWith('ffmpeg') && !state.startsWith('Z'))
  const ours = ffmpegs().flatMap(([pid, parent]) => (Number(parent) === program.pid ? [pid] : []))
  expect(ours.length).toBeGreaterThanOrEqual(7)
  program.kill('SIGKILL')
  await expect.poll(() => ffmpegs().filter(([pid]) => ours.includes(pid))).toEqual([])
})
