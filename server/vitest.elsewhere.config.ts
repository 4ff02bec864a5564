import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'
import everyday from '../vitest.config.ts'

/** The server's tests, with the data in PostgreSQL and the files in an S3 store. */
export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  test: {
    ...everyday.test,
    projects: undefined,
    name: 'storage-elsewhere',
    include: ['server/test/**/*.{test,elsewhere}.ts'],
    globalSetup: 'server/test/support/start-elsewhere.ts',
  },
})
