import type { Page } from '@playwright/test'

/** What the browser shows for the app, each as "title: body", sorted. */
export function shownNotifications(page: Page) {
  return page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications()
    return shown.map(({ title, body }) => `${title}: ${body}`).sort()
  })
}
