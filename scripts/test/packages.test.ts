import { readFileSync } from 'node:fs'
import path from 'node:path'
import semver from 'semver'
import { expect, test } from 'vitest'
import { ROOT } from '../paths'

const read = (file: string) => JSON.parse(readFileSync(path.join(ROOT, file), 'utf8'))
const manifest = read('package.json')
const locked = Object.entries<any>(read('package-lock.json').packages)
  .filter(([where, entry]) => where.includes('node_modules/') && !entry.link)
  .map(([where, entry]) => ({ ...entry, name: where.split('node_modules/').at(-1) }))
const label = ({ name, version }) => `${name}@${version}`

test('the lockfile names no registry', () => {
  expect(locked.filter(({ resolved }) => resolved).map(label)).toEqual([])
})

test('every copy of a native module is the version that the Expo SDK was built with', () => {
  const bundled = read('node_modules/expo/bundledNativeModules.json')
  const modules = locked.filter(({ name }) => Object.hasOwn(bundled, name))
  expect(modules.length).toBeGreaterThan(10)
  const others = modules.filter(({ name, version }) => !semver.satisfies(version, bundled[name]))
  expect(others.map(label)).toEqual([])
})

test('every package runs on the oldest Node that we support', () => {
  // Some ask for a later patch release, which npm only warns about.
  const { major, minor } = semver.minVersion(manifest.engines.node)
  const tooNew = locked.filter(
    ({ engines, optional }) =>
      !optional && engines?.node && !semver.intersects(engines.node, `${major}.${minor}.x`)
  )
  expect(tooNew.map(label)).toEqual([])
})

test('every install script is allowed or denied by name', () => {
  const unlisted = locked.filter(
    ({ name, hasInstallScript }) => hasInstallScript && !Object.hasOwn(manifest.allowScripts, name)
  )
  expect(unlisted.map(label)).toEqual([])
})

test('what stays outside the bundle is installed in the version that its workspace asks for', () => {
  const needed = ['protocol', 'server', 'camera', 'cli'].flatMap((workspace) =>
    Object.entries(read(`${workspace}/package.json`).dependencies)
  )
  expect(Object.fromEntries(needed)).toMatchObject(manifest.dependencies)
})
