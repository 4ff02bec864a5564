import { availableParallelism } from 'node:os'
import { defineConfig } from 'vitest/config'
import { alias } from './vitest.config.ts'

export default defineConfig({
  resolve: { alias },
  test: {
    name: 'system',
    include: ['e2e/system/**/*.test.ts', '{camera/test,cli/test,e2e/integration}/**/*.system.ts'],
    globalSetup: ['scripts/test/built-program.ts', 'e2e/support/network/isolate-workers.ts'],
    maxWorkers: Math.ceil(availableParallelism() / 2),
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
  },
})
