import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { chromium } from '@playwright/test'
import { HOMECAM } from '../../scripts/paths'
import { chromiumOptions, PHONE } from '../support/chromium'
import { Rig } from '../support/rig'
import { liveThroughHousehold } from './household'
import { isKept, keep } from './kept'

const release =
  process.argv[2] ?? execFileSync(process.execPath, [HOMECAM, '--version']).toString().trim()

if (isKept(release)) {
  console.error(`Release ${release} is kept already, and never changes. Name the new one.`)
  process.exit(1)
}

const rig = new Rig()
const browser = await chromium.launch(chromiumOptions())
try {
  const folder = rig.newFolder('release')
  const expected = await liveThroughHousehold(rig, await browser.newPage(PHONE), folder)
  console.log(path.relative('', await keep(release, folder, expected)))
} finally {
  await browser.close()
  await rig.close()
}
