import { defineConfig } from 'vitest/config'
import { appAlias } from './vitest.config.ts'

export default defineConfig({
  resolve: { alias: appAlias },
  test: {
    name: 'system',
    include: ['e2e/system/**/*.test.ts'],
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
  },
})
