import { availableParallelism } from 'node:os'
import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'
import { projectsFor, testsIn } from './scripts/test/projects.ts'

const appFolder = fileURLToPath(new URL('./mobile/', import.meta.url))
const properties = fileURLToPath(new URL('./scripts/test/properties.ts', import.meta.url))

export const alias = [
  { find: /^@\//, replacement: appFolder },
  { find: '@test/properties', replacement: properties },
]

export default defineConfig({
  resolve: { alias },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The long tests mostly wait for video, which plays in real time.
    maxWorkers: Math.ceil(availableParallelism() * 1.5),
    expect: { poll: { timeout: 20_000 } },
    // They run in the order of their names, which leaves the short files for the end.
    projects: [
      ...projectsFor('camera', testsIn(['camera/test', 'e2e/integration'])),
      ...projectsFor('cli', testsIn(['cli/test']), {
        globalSetup: 'scripts/test/built-program.ts',
      }),
      ...projectsFor('server', testsIn(['server/test', 'protocol/test', 'scripts/test'])),
    ].map((project) => ({ ...project, extends: true })),
  },
})
