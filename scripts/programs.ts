import { accessSync, constants, statSync } from 'node:fs'
import path from 'node:path'
import { CACHE } from './paths'

export const MEDIAMTX_PREFIX = path.join(CACHE, 'mediamtx')

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

export function findChromium() {
  const setting = process.env.HOMECAM_CHROMIUM
  return setting ? findProgram(setting) : findProgram(...CHROMIUM_NAMES)
}

export function findMediaMtx() {
  return findProgram('mediamtx', path.join(MEDIAMTX_PREFIX, 'bin', 'mediamtx'))
}

/** The first of these names or absolute paths that can be run. */
export function findProgram(...names: string[]) {
  const folders = (process.env.PATH ?? '').split(path.delimiter)
  return names
    .flatMap((name) => folders.map((folder) => path.resolve(folder, name)))
    .find(isExecutable)
}

function isExecutable(file: string) {
  try {
    accessSync(file, constants.X_OK)
    return statSync(file).isFile()
  } catch {
    return false
  }
}
