import { test as base, expect } from '@playwright/test'
import { Account } from './account'
import { startServer, type TestServer } from './homecam'
import { Rig } from './rig'

interface Fixtures {
  rig: Rig
  server: TestServer
  /** A new, empty account on `server`. */
  account: Account
  /** Uncaught errors in any page. The test fails unless this is empty at its end. */
  pageErrors: string[]
}

export const test = base.extend<Fixtures>({
  async rig({}, use, testInfo) {
    const rig = new Rig()
    await use(rig)
    if (testInfo.status !== testInfo.expectedStatus) {
      for (const { options, log } of rig.programs) {
        await testInfo.attach(options.name, { body: log, contentType: 'text/plain' })
      }
    }
    await rig.close()
  },
  server: async ({ rig }, use) => use(await startServer(rig)),
  account: async ({ server }, use) => use(await Account.signUp(server.url)),
  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = []
      context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())))
      await use(errors)
      expect(errors, 'uncaught errors in the page').toEqual([])
    },
    { auto: true },
  ],
})

export { expect }
