import { availableParallelism } from 'node:os'
import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const appFolder = fileURLToPath(new URL('./mobile/', import.meta.url))
const properties = fileURLToPath(new URL('./scripts/test/properties.ts', import.meta.url))

export const appAlias = [{ find: /^@\//, replacement: appFolder }]

export default defineConfig({
  resolve: { alias: [...appAlias, { find: '@test/properties', replacement: properties }] },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default is one worker on two cores, though the tests mostly wait.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    expect: { poll: { timeout: 20_000 } },
    projects: [
      ...['protocol', 'server', 'camera', 'cli', 'scripts'].map((name) =>
        project(name, `${name}/test`)
      ),
      project('integration', 'e2e/integration'),
    ],
  },
})

function project(name: string, folder: string) {
  return { extends: true as const, test: { name, include: [`${folder}/**/*.test.ts`] } }
}
