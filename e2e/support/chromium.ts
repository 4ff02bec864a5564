import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'
import { findChromium } from '../../scripts/programs'

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 3,
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions

const MULTICAST = ['WebRtcHideLocalIpsWithMdns', 'MediaRouter', 'DialMediaRouteProvider']
/** Each starts a process for every window, though a headless one shows no toolbar. */
const IDLE_RENDERERS = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
]
/** Playwright turns these off too, but Chromium reads only the last list that it is given. */
const ONLINE_SERVICES = [
  'OptimizationHints',
  'LensOverlay',
  'AimEnabled',
  'PreconnectToSearch',
  'NetworkTimeServiceQuerying',
]

/** For tests. Drawing in plain software costs less than the GPU that Chromium would emulate. */
export function leanChromium(extraArgs: string[] = []) {
  return chromiumOptions(['--disable-gpu', '--disable-software-rasterizer', ...extraArgs])
}

/** The system's browser, since Playwright's own is a download and has no H.264. */
export function chromiumOptions(extraArgs: string[] = []): LaunchOptions {
  const executablePath = findChromium()
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set HOMECAM_CHROMIUM.')
  return {
    executablePath,
    args: [
      `--disable-features=${[...MULTICAST, ...IDLE_RENDERERS, ...ONLINE_SERVICES].join()}`,
      '--allow-loopback-in-peer-connection',
      '--disable-background-networking',
      '--disable-component-update',
      ...extraArgs,
    ],
  }
}
