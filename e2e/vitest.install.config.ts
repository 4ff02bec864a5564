import { defineConfig } from 'vitest/config'

export default defineConfig({
  root: import.meta.dirname,
  test: {
    name: 'install',
    include: ['install/*.test.ts'],
    testTimeout: 900_000,
    hookTimeout: 180_000,
  },
})
