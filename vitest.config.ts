import { readdirSync, readFileSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const appFolder = fileURLToPath(new URL('./mobile/', import.meta.url))
const properties = fileURLToPath(new URL('./scripts/test/properties.ts', import.meta.url))

const mockingServerTests = testsThatMock('server/test')

export const appAlias = [{ find: /^@\//, replacement: appFolder }]

export default defineConfig({
  resolve: { alias: [...appAlias, { find: '@test/properties', replacement: properties }] },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The long tests mostly wait for video, which plays in real time.
    maxWorkers: Math.ceil(availableParallelism() * 1.5),
    expect: { poll: { timeout: 20_000 } },
    projects: [
      project('protocol', 'protocol/test', { isolate: false }),
      // Loading the server is costly, so only a file that mocks a module gets a copy of its own.
      project('server', 'server/test', { isolate: false, exclude: mockingServerTests }),
      project('server-mocked', 'server/test', { include: mockingServerTests }),
      ...['camera', 'scripts'].map((name) => project(name, `${name}/test`)),
      project('cli', 'cli/test', { globalSetup: 'scripts/test/built-program.ts' }),
      project('integration', 'e2e/integration'),
    ],
  },
})

function project(name: string, folder: string, options = {}) {
  return { extends: true as const, test: { name, include: [`${folder}/**/*.test.ts`], ...options } }
}

function testsThatMock(folder: string) {
  const located = (path: string) => new URL(path, import.meta.url)
  return readdirSync(located(folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.test.ts'))
    .map((name) => `${folder}/${name}`)
    .filter((path) => /vi\.(mock|doMock)\(/.test(readFileSync(located(path), 'utf8')))
}
