import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { create, extract } from 'tar'
import { ROOT } from '../../scripts/paths'
import type { Expected } from './household'

const KEPT = path.join(ROOT, 'e2e', 'releases', 'kept')
/** Brotli looks far enough back to store the frames of a looping source once. */
const ARCHIVE = 'stored.tar.br'
const EXPECTED = 'expected.json'
/** Random bytes that hold room for a full disk. A program writes them anew. */
const FILLER = 'reserve'

export function keptReleases() {
  return readdirSync(KEPT).filter(isKept)
}

export function isKept(release: string) {
  return existsSync(path.join(KEPT, release, EXPECTED))
}

export function storedIn(folder: string) {
  return {
    server: path.join(folder, 'server'),
    camera: path.join(folder, 'camera'),
    phone: path.join(folder, 'phone.json'),
  }
}

/** An archive keeps the files' modes and times, which git does not. */
export async function keep(release: string, folder: string, expected: Expected) {
  const target = path.join(KEPT, release)
  mkdirSync(target, { recursive: true })
  const file = path.join(target, ARCHIVE)
  const filter = (name: string) => path.basename(name) !== FILLER
  await create({ file, cwd: folder, filter, brotli: true, portable: true }, readdirSync(folder))
  writeFileSync(path.join(target, EXPECTED), `${JSON.stringify(expected, null, 2)}\n`)
  return target
}

export async function unpack(release: string, folder: string) {
  await extract({ file: path.join(KEPT, release, ARCHIVE), cwd: folder, strict: true })
  return JSON.parse(readFileSync(path.join(KEPT, release, EXPECTED), 'utf8')) as Expected
}
