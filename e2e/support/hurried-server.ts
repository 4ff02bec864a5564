import path from 'node:path'
import pino from 'pino'
import { DIST } from '../../scripts/paths'
import { startServer } from '../../server/src'
import { Account } from './account'
import { test as base } from './fixtures'

/** Here, `account` lives on a server in this process, whose clock can skip ahead. */
export const test = base.extend<{ hurried: Awaited<ReturnType<typeof startHurriedServer>> }>({
  async hurried({}, use) {
    const server = await startHurriedServer()
    await use(server)
    await server.close()
  },
  account: async ({ hurried }, use) => use(await Account.signUp(hurried.url)),
})

async function startHurriedServer() {
  let skippedMs = 0
  const now = () => Date.now() + skippedMs
  const awake = () => performance.now() + skippedMs
  const server = await startServer({
    port: 0,
    openSignUp: true,
    webRoot: path.join(DIST, 'web'),
    now,
    stopwatch: { awake, sinceBoot: awake },
    log: pino({ enabled: false }),
  })
  const skip = async (ms: number) => {
    skippedMs += ms
    await server.applyDeadlines()
  }
  return { ...server, now, skip }
}
