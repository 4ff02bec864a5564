import type { Browser, Page } from '@playwright/test'
import { PHONE } from '../chromium'
import { expect, test as base } from '../fixtures'
import { launchChromiumOn, type Host } from './hosts'

export const test = base.extend<{ pageOn(host: Host): Promise<Page> }>({
  async pageOn({ rig, pageErrors }, use) {
    const browsers: Browser[] = []
    await use(async (host) => {
      const browser = await launchChromiumOn(rig, host)
      browsers.push(browser)
      const page = await browser.newPage(PHONE)
      return page.on('pageerror', (error) => pageErrors.push(String(error.stack)))
    })
    for (const browser of browsers) await browser.close()
  },
})

export { expect }
