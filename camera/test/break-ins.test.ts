import { existsSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { sourceFor } from '../src/source'
import { newFolder } from './device/support'

test('a source setting could run a command: only the listed kinds of source are opened', async () => {
  const dir = newFolder()
  const marker = join(dir, 'marker')
  const playlist = join(dir, 'list.mp4')
  writeFileSync(playlist, "ffconcat version 1.0\nfile 'other.mp4'\n")

  for (const text of ['http://127.0.0.1:1/a.m3u8', 'tcp://127.0.0.1:1', `file://${playlist}`]) {
    await expect(sourceFor(text), text).rejects.toThrow('A source must be')
  }
  for (const text of [
    `exec:touch ${marker}`,
    `$(touch ${marker})`,
    `/dev/video0; touch ${marker}`,
    `-report ${marker}`,
    `concat:${playlist}`,
    'pipe:0',
    'lavfi:testsrc',
  ]) {
    await expect(sourceFor(text), text).rejects.toThrow('does not exist')
  }
  await expect(sourceFor(playlist)).rejects.toThrow('has no video')
  expect(existsSync(marker)).toBe(false)
})
