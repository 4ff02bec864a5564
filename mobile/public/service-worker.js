/* global self, caches, clients */

// Keeps one copy of the app's page with its script and style, and opens notifications.
const APP = self.registration.scope
const CACHE = 'homecam-app'
const BUNDLE = /\/app\/_expo\/static\/[^"]+/g
/** Away from home, a home address hangs rather than fails. */
const PATIENCE_MS = 3000

/** What the tapped notification carries, until the window that it opens is listening. */
let unopened

self.addEventListener('install', (event) => {
  // Where the browser has routes, a call to the server does not wait for this worker to wake.
  event.addRoutes?.([
    { condition: { urlPattern: `${APP}*` }, source: 'fetch-event' },
    { condition: { urlPattern: '/*' }, source: 'network' },
  ])
  void self.skipWaiting()
  // Notifications must work on a phone that has no room for the copy.
  event.waitUntil(fetch(APP).then(keepCopy).catch(console.warn))
})

self.addEventListener('activate', (event) => {
  event.waitUntil(self.registration.navigationPreload?.enable())
})

self.addEventListener('fetch', (event) => {
  const { request } = event
  if (request.mode === 'navigate') event.respondWith(newestPage(event))
  else if (request.url.match(BUNDLE)) event.respondWith(bundle(request))
})

self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(openInApp(event.notification.data))
})

self.addEventListener('message', ({ source }) => {
  if (unopened) source.postMessage(unopened)
  unopened = undefined
})

/** The server comes first, so that an upgrade shows at the next start. */
async function newestPage(event) {
  const fresh = fetchPage(event)
  event.waitUntil(fresh.then((page) => keepCopy(page.clone())).catch(console.warn))
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))
  const page = await Promise.race([fresh, late]).catch(() => undefined)
  // A reverse proxy answers with 502 for a server that is down.
  if (page && page.status < 500) return page
  return (await caches.match(APP)) ?? fresh
}

async function fetchPage({ preloadResponse, request }) {
  return (await preloadResponse) ?? fetch(request)
}

async function bundle(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request)
}

/** The page is stored after what it needs, so that the copy is always whole. */
async function keepCopy(page) {
  if (!page.ok || !page.headers.get('Content-Type')?.startsWith('text/html')) return
  const html = await page.clone().text()
  const bundles = new Set(html.match(BUNDLE)?.map((path) => new URL(path, APP).href))
  if (bundles.size === 0) return

  const cache = await caches.open(CACHE)
  const kept = (await cache.keys()).map(({ url }) => url)
  await cache.addAll([...bundles].filter((url) => !kept.includes(url)))
  // A new response, since the old one names the screen that was opened.
  await cache.put(APP, new Response(html, { headers: page.headers }))
  for (const url of kept) {
    if (url !== APP && !bundles.has(url)) await cache.delete(url, { ignoreVary: true })
  }
}

async function openInApp(data) {
  const windows = await clients.matchAll({ includeUncontrolled: true })
  const app = windows.find(({ url }) => `${url}/`.startsWith(APP))
  if (!app) {
    unopened = data
    return clients.openWindow(APP)
  }
  app.postMessage(data)
  return app.focus()
}
