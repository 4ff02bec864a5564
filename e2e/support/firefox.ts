import puppeteer from 'puppeteer-core'
import { findFirefox } from '../../scripts/programs'
import { PHONE } from './chromium'

/** Beyond what Puppeteer turns off itself. */
const QUIET = {
  'media.peerconnection.ice.obfuscate_host_addresses': false,
  'media.peerconnection.ice.loopback': true,
  'media.peerconnection.default_iceservers': '[]',
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disablePrefetch': true,
  'network.trr.mode': 5,
  'dom.push.connection.enabled': false,
}

/** The system's Firefox, which Puppeteer can drive and Playwright cannot. It has no mobile mode. */
export function launchFirefox() {
  const executablePath = findFirefox()
  if (!executablePath) throw new Error('Firefox is not on PATH.')
  return puppeteer.launch({
    browser: 'firefox',
    executablePath,
    extraPrefsFirefox: { ...QUIET, 'intl.accept_languages': PHONE.locale },
    defaultViewport: { ...PHONE.viewport, deviceScaleFactor: PHONE.deviceScaleFactor },
  })
}
