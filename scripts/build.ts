import { existsSync, readFileSync } from 'node:fs'
import { copyFile, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { UserError } from '@homecam/protocol'
import esbuild from 'esbuild'
import { lock } from 'proper-lockfile'
import {
  packagedWeights,
  VISION_MODELS,
  WEIGHTS_FOLDER,
  WORKER_NAME,
} from '../camera/src/detection/models/files'
import manifest from '../package.json'
import { EXPO_ENV, announce, prepare } from './commands'
import { contentHash } from './content-hash'
import { writeModelLicences, writeProgramLicences, writeWebLicences } from './licences'
import { DIST, HOMECAM, MOBILE, ROOT, tool } from './paths'

const STAGING = path.join(DIST, '.staging')
const COMMON_INPUTS = [
  'package.json',
  'package-lock.json',
  'scripts/build.ts',
  'scripts/licences.ts',
  'protocol',
]
const CHUNK_PREFIX = 'homecam-'
/** The CommonJS packages in the bundle need it for Node's own modules. */
const DEFINE_REQUIRE =
  "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);"

interface Part {
  name: string
  inputs: string[]
  settings?: unknown
  output: string
  /** Builds into STAGING, then moves the result to `output`. */
  make(): Promise<void>
}

const PARTS: Part[] = [
  { name: 'program', inputs: ['cli', 'server', 'camera'], output: HOMECAM, make: bundleProgram },
  {
    name: 'web',
    inputs: ['mobile'],
    settings: Object.entries(process.env)
      .filter(([name]) => /^(EXPO_PUBLIC_|APP_VARIANT$|SENTRY_DSN$)/.test(name))
      .sort(),
    output: path.join(DIST, 'web'),
    make: exportWebApp,
  },
]

/** Builds the named parts, or all of them, where their sources have changed. */
export async function build(names: string[] = []) {
  const unknown = names.find((name) => !PARTS.some((part) => part.name === name))
  if (unknown) throw new UserError(`There is no part named "${unknown}": use program or web.`)

  const wanted = PARTS.filter(({ name }) => names.length === 0 || names.includes(name))
  if (wanted.every(isCurrent)) return

  await mkdir(DIST, { recursive: true })
  const lockfilePath = path.join(DIST, '.lock')
  if (existsSync(lockfilePath)) announce('Waiting for another build')
  const release = await lock(DIST, {
    lockfilePath,
    stale: 30_000,
    retries: { retries: 3600, factor: 1, minTimeout: 500 },
  })
  try {
    for (const part of wanted) {
      if (!isCurrent(part)) await rebuild(part)
    }
  } finally {
    await remove(STAGING)
    await release()
  }
}

function isCurrent(part: Part) {
  const stamp = stampOf(part)
  const isBuilt = existsSync(part.output) && existsSync(stamp)
  return isBuilt && readFileSync(stamp, 'utf8') === hashOf(part)
}

async function rebuild(part: Part) {
  const hash = hashOf(part)
  await remove(stampOf(part))
  await remove(STAGING)
  await part.make()
  await writeFile(stampOf(part), hash)
}

function stampOf({ name }: Part) {
  return path.join(DIST, `.${name}.hash`)
}

function hashOf({ inputs, settings }: Part) {
  return contentHash(ROOT, [...COMMON_INPUTS, ...inputs], settings)
}

async function bundleProgram() {
  announce('Building the homecam command')
  const { metafile } = await esbuild
    .build({
      absWorkingDir: ROOT,
      entryPoints: {
        homecam: 'cli/src/main.ts',
        [WORKER_NAME]: 'camera/src/detection/models/worker.ts',
      },
      outdir: STAGING,
      chunkNames: `${CHUNK_PREFIX}[hash]`,
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20.19',
      external: Object.keys(manifest.dependencies),
      banner: { js: DEFINE_REQUIRE },
      // Less to parse at each start. Names stay, for stack traces.
      minifyWhitespace: true,
      lineLimit: 200,
      metafile: true,
    })
    .catch(() => {
      throw new UserError('The homecam command did not build.')
    })
  await esbuild.stop()
  await copyWeights()
  await writeProgramLicences(DIST, Object.keys(metafile.inputs))

  // A chunk is named by its content, so the entry, moved last, switches to the new set at once.
  const chunks = await chunksIn(STAGING)
  for (const name of [...chunks, `${WORKER_NAME}.js`, path.basename(HOMECAM)]) {
    await rename(path.join(STAGING, name), path.join(DIST, name))
  }
  for (const name of await chunksIn(DIST)) {
    if (!chunks.includes(name)) await remove(path.join(DIST, name))
  }
}

async function copyWeights() {
  const folder = path.join(DIST, WEIGHTS_FOLDER)
  await mkdir(folder, { recursive: true })
  for (const name of Object.values(VISION_MODELS).flatMap((model) => [
    `${model}.json`,
    `${model}.bin`,
  ])) {
    await copyFile(path.join(packagedWeights(), name), path.join(folder, name))
  }
  await writeModelLicences(folder)
}

async function exportWebApp(this: Part) {
  const fresh = path.join(STAGING, 'web')
  await prepare(
    'Building the web app. The first time takes about a minute.',
    [
      tool('expo'),
      'export',
      '--platform',
      'web',
      '--source-maps',
      'external',
      '--output-dir',
      fresh,
    ],
    { cwd: MOBILE, env: EXPO_ENV }
  )
  await writeWebLicences(fresh)
  if (existsSync(this.output)) await rename(this.output, path.join(STAGING, 'replaced'))
  await rename(fresh, this.output)
}

async function chunksIn(folder: string) {
  return (await readdir(folder)).filter((name) => name.startsWith(CHUNK_PREFIX))
}

function remove(target: string) {
  return rm(target, { recursive: true, force: true })
}
