import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { chromium, type BrowserContext, type Page } from '@playwright/test'
import { DIST } from '../../scripts/paths'
import { Account } from '../support/account'
import { deviceCard, openSignedIn, tab } from '../support/app'
import { pairBareDevice } from '../support/bare-device'
import { PHONE, leanChromium } from '../support/chromium'
import { expect, test as base } from '../support/fixtures'
import { startServer } from '../support/homecam'
import { shownNotifications } from '../support/page-notifications'

// Chromium installs nothing from a private window, which an ordinary context is.
const test = base.extend({
  async context({ rig }, use) {
    const context = await chromium.launchPersistentContext(rig.newFolder('profile'), {
      ...PHONE,
      ...leanChromium(['--host-resolver-rules=MAP camera.lan 127.0.0.1']),
      permissions: ['notifications'],
    })
    await use(context)
    await context.close()
  },
})

test('the web app installs, notifies, opens offline and follows an upgrade', async ({
  page,
  context,
  rig,
}) => {
  const webRoot = rig.newFolder('web')
  cpSync(path.join(DIST, 'web'), webRoot, { recursive: true })
  const server = await startServer(rig, { args: ['--web-root', webRoot] })
  const account = await Account.signUp(server.url)
  const device = await pairBareDevice(account, Date.now)
  await account.rename(device.deviceId, 'Porch')
  await openSignedIn(page, account)
  await expect(deviceCard(page, 'Porch')).toBeVisible()
  const devtools = await context.newCDPSession(page)

  await test.step('Chromium would install it, in our colours', async () => {
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    })
    const { errors, data } = await devtools.send('Page.getAppManifest')
    expect(errors).toEqual([])
    for (const theme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme: theme })
      const meta = page.locator(`meta[name=theme-color][media*=${theme}]`)
      await expectPageColour(page, await meta.getAttribute('content'))
    }
    await expectPageColour(page, JSON.parse(data).theme_color)
    await expectPageColour(page, JSON.parse(data).background_color)
    const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href')
    expect((await fetch(server.url + appleIcon)).headers.get('content-type')).toBe('image/png')
  })

  await test.step('a notification opens its event, also after the app was closed', async () => {
    await tab(page, 'Alerts').click()
    await expect(page.getByText('No alerts')).toBeVisible()
    await device.event('motion')
    await device.event('human')
    await expect.poll(() => shownNotifications(page)).toHaveLength(2)
    await tapNotification(context)
    await expect(page).toHaveURL(/\/app\/playback\//)

    await page.goto(`${server.url}/health`)
    await tapNotification(context)
    await page.goto(server.url)
    await expect(page).toHaveURL(/\/app\/playback\//)
    expect(await shownNotifications(page)).toEqual([])
  })

  await test.step('an upgrade shows at the next start, and only it is kept', async () => {
    const script = upgrade(webRoot)
    await page.goto(`${server.url}/app/alerts`)
    await expect(page.getByText('Motion detected')).toBeVisible()
    await expect(page.locator(`script[src="${script}"]`)).toBeAttached()
    await expect
      .poll(() => keptPaths(page))
      .toEqual(['/app/', expect.stringMatching(/^\/app\/_expo\/static\/css\//), script])
  })

  await test.step('plain HTTP at home works without a service worker', async () => {
    await openSignedIn(page, { ...account, url: `http://camera.lan:${server.port}` })
    expect(await page.evaluate(() => 'serviceWorker' in navigator)).toBe(false)
    await expect(deviceCard(page, 'Porch')).toBeVisible()
  })

  await test.step('without the server it opens to what was last seen', async () => {
    await server.stop()
    await devtools.send('Network.clearBrowserCache')
    await page.goto(`${server.url}/app/`)
    await expect(deviceCard(page, 'Porch')).toBeVisible()
    await expect(page.getByText("Can't reach your server")).toBeVisible()
    await page.goto(`${server.url}/app/alerts`)
    await expect(page.getByText('Motion detected')).toBeVisible()
    await tab(page, 'Gallery').click()
    await expect(page.getByRole('heading', { name: 'Gallery' })).toBeVisible()
  })
})

function expectPageColour(page: Page, hex: string) {
  const channels = [...Buffer.from(hex.slice(1), 'hex')].join(', ')
  return expect(page.locator('body')).toHaveCSS('background-color', `rgb(${channels})`)
}

/** No tool can tap one. A made-up tap reaches the worker, but may not focus or open a window. */
function tapNotification(context: BrowserContext) {
  return context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await registration.getNotifications()
    const tap = new NotificationEvent('notificationclick', { notification })
    await new Promise((resolve) => {
      tap.waitUntil = (opening) => resolve(opening.catch(() => {}))
      dispatchEvent(tap)
    })
  })
}

/** Gives the app's script another name, as a new build does, and returns its address. */
function upgrade(webRoot: string) {
  const index = path.join(webRoot, 'index.html')
  const html = readFileSync(index, 'utf8')
  const [before] = html.match(/_expo[^"]+entry-\w+\.js/)
  const after = before.replace(/\w+\.js$/, `${'0'.repeat(32)}.js`)
  renameSync(path.join(webRoot, before), path.join(webRoot, after))
  writeFileSync(index, html.replace(before, after))
  return `/app/${after}`
}

function keptPaths(page: Page) {
  return page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)))
    const requests = await Promise.all(stores.map((store) => store.keys()))
    return requests.flatMap((kept) => kept.map(({ url }) => new URL(url).pathname)).sort()
  })
}
