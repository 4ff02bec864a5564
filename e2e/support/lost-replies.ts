import type { Page } from '@playwright/test'

/**
 * Lets the page's next such request reach the server, and breaks the connection in place of its
 * reply. With `thenCut`, every later request fails too, until `restore`. Sockets stay open.
 */
export async function loseReply(
  page: Page,
  method: string,
  path: string | RegExp,
  { thenCut = false } = {}
) {
  let state: 'waiting' | 'cut' | 'over' = 'waiting'
  let status: number | undefined
  await page.route('**/*', async (route) => {
    if (state === 'cut') return route.abort('connectionfailed')
    const { pathname } = new URL(route.request().url())
    const isPath = typeof path === 'string' ? pathname === path : path.test(pathname)
    if (state !== 'waiting' || !isPath || route.request().method() !== method) {
      return route.fallback()
    }
    state = thenCut ? 'cut' : 'over'
    status = (await route.fetch()).status()
    await route.abort('connectionreset')
  })
  return {
    /** Of the reply that was lost, once there is one. */
    status: () => status,
    restore: () => void (state = 'over'),
  }
}
