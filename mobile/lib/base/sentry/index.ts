import type { Breadcrumb } from '@sentry/react-native'
import Constants from 'expo-constants'
import { noteTyped } from './private-texts'
import type * as Sdk from './sdk'

const dsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn

export const reportsEnabled = Boolean(dsn)

/** Without a DSN the SDK is never evaluated, and a browser never downloads it. */
const sdk = dsn ? load(dsn) : undefined

export function reportCrash(error: unknown) {
  void sdk?.then((sentry) => sentry?.captureException(error))
}

/** `route` is a pattern, such as /live/[id]. */
export function noteNavigation(route: string) {
  leaveBreadcrumb({ category: 'route', type: 'navigation', data: { to: route } })
}

export function noteFailedCall(
  method: string,
  path: string,
  failure: { code: string; status: number | null }
) {
  const data = {
    method,
    url: path.split('?')[0],
    status_code: failure.status,
    reason: failure.code,
  }
  leaveBreadcrumb({ category: 'call', type: 'http', level: 'warning', data })
}

export function keepOutOfReports(field: string, text: string) {
  if (reportsEnabled) noteTyped(field, text)
}

function leaveBreadcrumb(breadcrumb: Breadcrumb) {
  void sdk?.then((sentry) => sentry?.addBreadcrumb(breadcrumb))
}

async function load(dsn: string): Promise<typeof Sdk | undefined> {
  try {
    const sentry = await import('./sdk')
    sentry.start(dsn)
    return sentry
  } catch {
    // The app carries on without reports.
    return undefined
  }
}
