import { availableParallelism } from 'node:os'
import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

/** The server's tests, with the data in PostgreSQL and the files in an S3 store. */
export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  test: {
    name: 'storage-elsewhere',
    include: ['server/test/**/*.{test,elsewhere}.ts', 'e2e/system/*.elsewhere.ts'],
    globalSetup: 'e2e/support/elsewhere-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: Math.ceil(availableParallelism() / 2),
    expect: { poll: { timeout: 20_000 } },
  },
})
