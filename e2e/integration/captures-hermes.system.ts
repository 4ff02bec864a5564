import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build } from 'esbuild'
import { expect, it, vi } from 'vitest'
import { makeFootage, picturesIn, range } from './captures-support/footage'
import { inspect, scratch, World } from './captures-support/world'

vi.mock('../../camera/src/media/still', () => import('./captures-support/still'))

const pathOf = (relative: string) => fileURLToPath(new URL(relative, import.meta.url))
const fromApp = createRequire(pathOf('../../mobile/'))
const HERMES_FOLDER = { 'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin' }[
  `${process.platform}-${process.arch}`
]

/** The app uses none of them, and Babel would lower them all. */
const WITHOUT_ZOD_LOCALES = {
  name: 'without-zod-locales',
  setup: ({ onLoad }) =>
    onLoad({ filter: /zod.*locales.index\.js$/ }, () => ({ contents: 'export {}' })),
}

it.skipIf(!HERMES_FOLDER)(
  'fetches and trims a clip in a Hermes VM, which npm has only for x64',
  async () => {
    const footage = await makeFootage(scratch, 16, { bFrames: 2 })
    const world = await World.start(footage)
    const { at } = world.moment
    world.phone.line.allowance = 0
    world.record()
    await world.play(4.8)
    world.stop()
    await world.playUntil(() => world.onCamera.length === 2)
    const reel = readFileSync(join(world.dir, `${world.phone.items[0].id}.recording`), 'latin1')
    await world.end()

    const script = join(scratch, 'hermes.js')
    writeFileSync(script, `var INPUT = ${JSON.stringify({ reel, at })};\n${await lowerForHermes()}`)
    const hermes = createRequire(import.meta.url).resolve(
      `hermes-engine-cli/${HERMES_FOLDER}/hermes`
    )
    const printed = execFileSync(hermes, ['-w', script], { maxBuffer: Infinity, timeout: 40_000 })
    const { state, clip, trim } = JSON.parse(printed.toString())

    expect(state).toBe('complete')
    const picturesOf = async (text: string) =>
      picturesIn((await inspect(Buffer.from(text, 'latin1'))).file, footage)
    expect(await picturesOf(clip)).toEqual(range(40, 140))
    expect(await picturesOf(trim)).toEqual(range(60, 100))
  },
  120_000
)

async function lowerForHermes() {
  const modern = await build({
    bundle: true,
    write: false,
    entryPoints: [pathOf('./captures-support/hermes-entry.ts')],
    alias: { '@': pathOf('../../mobile') },
    target: 'es2017',
    plugins: [WITHOUT_ZOD_LOCALES],
  })
  return fromApp('@babel/core').transformSync(modern.outputFiles[0].text, {
    configFile: false,
    babelrc: false,
    compact: true,
    filename: 'bundle.js',
    presets: [[fromApp.resolve('@react-native/babel-preset'), { enableBabelRuntime: false }]],
  }).code
}
