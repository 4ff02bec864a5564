import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'
import { findChromium } from '../../scripts/programs'

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 3,
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions

/** The system's browser, since Playwright's own is a download and has no H.264. */
export function chromiumOptions(extraArgs: string[] = []): LaunchOptions {
  const executablePath = findChromium()
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set HOMECAM_CHROMIUM.')
  return {
    executablePath,
    args: [
      '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter,DialMediaRouteProvider',
      '--allow-loopback-in-peer-connection',
      '--disable-background-networking',
      '--disable-component-update',
      ...extraArgs,
    ],
  }
}
