import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { DIST } from '../scripts/paths'
import browserConfig from './playwright.config'

export default defineConfig(browserConfig, {
  testDir: 'system',
  outputDir: path.join(DIST, '.test-results', 'system'),
  globalSetup: './support/network/isolate-workers.ts',
  fullyParallel: true,
  workers: Math.max(1, availableParallelism() - 1),
  timeout: 300_000,
})
