import type { Page } from '@playwright/test'
import { Account } from '../account'
import { button, openSignedIn } from '../app'
import { PHONE } from '../chromium'
import { startServer } from '../homecam'
import { trackConnections } from '../page-connections'
import type { Rig } from '../rig'
import { HOME_ADDRESS, homeHost, launchChromiumOn, type Host } from './hosts'
import { forwardPorts, PUBLIC, startInternet, WEB_ADDRESS } from './internet'

/** The camera program's own default: video may leave from any address. */
export const UNBOUND = { HOMECAM_BIND_ADDRESS: '' }

const EVERYWHERE = ['--host', '0.0.0.0']

/** The server on a computer of its own with a public address, away from the home. */
export async function rentedServer(rig: Rig, { relay = true } = {}) {
  const internet = await startInternet(rig, 'rented')
  const host = await internet.join('rented')
  const server = await startServer(rig, {
    prefix: host.prefix,
    args: [...EVERYWHERE, ...(relay ? ['--public-address', PUBLIC.rented] : [])],
  })
  const publicUrl = `http://${WEB_ADDRESS}:${server.port}`
  return { internet, host, server, publicUrl, account: await Account.signUp(publicUrl) }
}

/** The server on the home's LAN, behind a router that forwards its ports. */
export async function homeServer(rig: Rig, { hairpin = false } = {}) {
  const internet = await startInternet(rig, 'home')
  const server = await startServer(rig, { args: [...EVERYWHERE, '--public-address', PUBLIC.home] })
  forwardPorts(internet.router, server.port, hairpin)
  const publicUrl = `http://${WEB_ADDRESS}:${server.port}`
  const account = await Account.signUp(`http://${HOME_ADDRESS}:${server.port}`)
  return { internet, host: homeHost(), server, publicUrl, account }
}

/** Runs the work in the signed-in app on that phone. An uncaught error in the page fails it. */
export async function withApp<Result>(
  rig: Rig,
  phone: Host,
  { url, session }: Pick<Account, 'url' | 'session'>,
  work: (page: Page) => Promise<Result>
) {
  const browser = await launchChromiumOn(rig, phone)
  try {
    const page = await browser.newPage(PHONE)
    const errors: Error[] = []
    page.on('pageerror', (error) => errors.push(error))
    await trackConnections(page)
    await openSignedIn(page, { url, session } as Account)
    const result = await work(page)
    if (errors[0]) throw errors[0]
    return result
  } finally {
    await browser.close()
  }
}

/** What the details sheet says of the path. */
export async function shownPath(page: Page) {
  await button(page, 'Status details').click()
  const sheet = page.getByRole('dialog')
  const path = await sheet.getByText(/^(Direct|Relayed)$/).innerText()
  await page.keyboard.press('Escape')
  await sheet.waitFor({ state: 'hidden' })
  return path
}
