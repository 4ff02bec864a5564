import { existsSync } from 'node:fs'
import { readFile, readdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { packagedWeights } from '../camera/src/detection/models/files'
import { ROOT } from './paths'

const FILE_NAME = 'LICENCES.txt'
const RULE = `\n\n${'-'.repeat(80)}\n\n`
const PACKAGE_FOLDER = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/
/** Its base styles are in the style sheet, which no source map covers. */
const STYLE_PACKAGE = 'node_modules/tailwindcss'
/** The models' package holds no copy of their licence. */
const APACHE_LICENCE = 'node_modules/typescript/LICENSE.txt'

/** Credits each package that the export's source maps name, and deletes the maps. */
export async function writeWebLicences(folder: string) {
  const files = [STYLE_PACKAGE]
  for (const name of await readdir(folder, { recursive: true })) {
    if (!name.endsWith('.map')) continue
    const map = path.join(folder, name)
    const { sources = [] } = JSON.parse(await readFile(map, 'utf8')) as { sources?: string[] }
    files.push(...sources)
    await rm(map)
  }
  await write(folder, ['The web app holds code from these packages.', ...(await noticesFor(files))])
}

/** Credits each package that one of the bundled files belongs to. */
export async function writeProgramLicences(folder: string, files: string[]) {
  await write(folder, [
    'The homecam command holds code from these packages.',
    ...(await noticesFor(files)),
  ])
}

export async function writeModelLicences(folder: string) {
  await write(folder, [
    'NanoDet (https://github.com/RangiLyu/nanodet) and BlazeFace\n' +
      '(https://github.com/google/mediapipe) are under the Apache License 2.0.\n' +
      'These files are their conversions for TensorFlow.js, from the package below.',
    await noticeOf(path.dirname(packagedWeights())),
    await readFile(path.join(ROOT, APACHE_LICENCE), 'utf8'),
  ])
}

async function noticesFor(files: string[]) {
  const packages = files.flatMap((file) => PACKAGE_FOLDER.exec(file)?.[0] ?? [])
  const folders = new Set(packages.map((each) => path.join(ROOT, each)))
  return new Set(await Promise.all([...folders].filter(isPackage).sort().map(noticeOf)))
}

function isPackage(folder: string) {
  return existsSync(path.join(folder, 'package.json'))
}

async function noticeOf(folder: string) {
  const read = (name: string) => readFile(path.join(folder, name), 'utf8')
  const { name, version, license = 'see below' } = JSON.parse(await read('package.json'))
  const files = (await readdir(folder)).filter((file) => /^(licen[cs]e|notice)\b/i.test(file))
  return [`${name} ${version} (${license})`, ...(await Promise.all(files.map(read)))].join('\n\n')
}

function write(folder: string, sections: string[]) {
  return writeFile(path.join(folder, FILE_NAME), sections.map((text) => text.trim()).join(RULE))
}
