import { defineConfig } from '@playwright/test'
import path from 'node:path'
import { DIST } from '../scripts/paths'
import browserConfig from './playwright.config'

export default defineConfig(browserConfig, {
  testDir: 'system',
  outputDir: path.join(DIST, '.test-results', 'system'),
  timeout: 300_000,
})
