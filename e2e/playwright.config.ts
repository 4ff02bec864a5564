import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { DIST } from '../scripts/paths'
import { PHONE, leanChromium } from './support/chromium'

export default defineConfig({
  testDir: 'browser',
  testMatch: '*.spec.ts',
  outputDir: path.join(DIST, '.test-results', 'browser'),
  reporter: 'list',
  fullyParallel: true,
  // A test with live video takes most of a core.
  workers: Math.max(1, Math.floor(availableParallelism() * 0.75)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: leanChromium(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
