import { defineConfig } from '@playwright/test'
import path from 'node:path'
import { DIST } from '../scripts/paths'
import { PHONE, chromiumOptions } from './support/chromium'

export default defineConfig({
  testDir: 'browser',
  testMatch: '*.spec.ts',
  outputDir: path.join(DIST, '.test-results', 'browser'),
  reporter: 'list',
  // Live video needs the processor to itself.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
