import { availableParallelism } from 'node:os'
import { defineConfig } from 'vitest/config'
import { projectsFor, testsIn } from './scripts/test/projects.ts'

/** What these check is the same wherever the data lies. */
const WITHOUT_STORAGE = /\/(base|database|mail|relay)\/|\/(https|proxy|rates|web-app)\.test/
const files = [
  ...testsIn(['server/test']).filter((file) => !WITHOUT_STORAGE.test(file)),
  ...testsIn(['server/test', 'e2e/system'], '.elsewhere.ts'),
]

/** The server's tests, with the data in PostgreSQL and the files in an S3 store. */
export default defineConfig({
  test: {
    globalSetup: 'e2e/support/elsewhere-setup.ts',
    maxWorkers: Math.ceil(availableParallelism() / 2),
    projects: projectsFor('storage-elsewhere', files, {
      testTimeout: 60_000,
      hookTimeout: 60_000,
      expect: { poll: { timeout: 20_000 } },
    }),
  },
})
