import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect } from 'vitest'
import { isPicture } from '../../../camera/src/card/piece'
import { recordsOf } from '../../../camera/test/card/support'
import { scratchFile } from '../../../camera/test/support/clips'
import { ffmpeg } from '../../support/ffmpeg'

const START_CODE = Buffer.of(0, 0, 0, 1)

/** The files there that hold a picture, by name. */
export function reelsIn(dir: string, extension: string) {
  const reels = new Map<string, Buffer>()
  for (const name of readdirSync(dir).filter((each) => each.endsWith(extension))) {
    try {
      const reel = readFileSync(join(dir, name))
      if (recordsOf(reel).some(isPicture)) reels.set(name, reel)
    } catch (error) {
      // A running camera has sent or renamed it.
      if (error.code !== 'ENOENT') throw error
    }
  }
  return reels
}

/** ffmpeg decodes every picture, with no complaint. */
export async function expectToPlay(reels: Uint8Array[]) {
  const records = reels.flatMap(recordsOf)
  const units = records.flatMap((record) => {
    if (record.kind === 'clip') return parameterSetsOf(Buffer.from(record.data))
    return isPicture(record) ? unitsOf(Buffer.from(record.data)) : []
  })
  const file = scratchFile('pictures.h264')
  writeFileSync(file, Buffer.concat(units.flatMap((unit) => [START_CODE, unit])))
  const output = ['-fps_mode', 'passthrough', '-f', 'framecrc', '-']
  const { stdout, stderr } = await ffmpeg(['-v', 'error', '-i', file, ...output])
  expect(stderr).toBe('')
  expect(String(stdout).match(/^0,/gm)).toHaveLength(records.filter(isPicture).length)
}

/** Of an avcC with one of each. */
function parameterSetsOf(avcC: Buffer) {
  const spsEnd = 8 + avcC.readUInt16BE(6)
  const ppsEnd = spsEnd + 3 + avcC.readUInt16BE(spsEnd + 1)
  return [avcC.subarray(8, spsEnd), avcC.subarray(spsEnd + 3, ppsEnd)]
}

function unitsOf(picture: Buffer): Buffer[] {
  if (picture.length === 0) return []
  const end = 4 + picture.readUInt32BE(0)
  return [picture.subarray(4, end), ...unitsOf(picture.subarray(end))]
}
