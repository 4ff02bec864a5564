import { accessSync, constants, statSync } from 'node:fs'
import path from 'node:path'
import { CACHE } from './paths'

/** Each conda-forge package that the system tests need, and a program of it. */
export const CONDA_PROGRAMS = {
  mediamtx: 'mediamtx',
  postgresql: 'initdb',
  seaweedfs: 'weed',
  ntfy: 'ntfy',
}
export type CondaPackage = keyof typeof CONDA_PROGRAMS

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

export function findFirefox() {
  return findProgram('firefox-esr', 'firefox')
}

export function findPgBouncer() {
  return findProgram('pgbouncer', '/usr/sbin/pgbouncer')
}

export function findCondaProgram(name: CondaPackage) {
  const program = CONDA_PROGRAMS[name]
  return findProgram(program, path.join(CACHE, name, 'bin', program))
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
