import { breadcrumbsIntegration, init, type ErrorEvent } from '@sentry/react-native'
import Constants from 'expo-constants'
import { withoutPrivateTexts } from './private-texts'

export { addBreadcrumb, captureException } from '@sentry/react-native'

export function start(dsn: string) {
  init({
    dsn,
    release: `homecam@${Constants.expoConfig?.version}`,
    // The native SDKs send reports of their own, which `beforeSend` never sees.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    // The automatic breadcrumbs quote the console, the labels that are tapped, and addresses.
    integrations: [
      breadcrumbsIntegration({
        console: false,
        dom: false,
        fetch: false,
        history: false,
        xhr: false,
        sentry: false,
      }),
    ],
    beforeSend: scrubEvent,
  })
}

/** Lists what may leave the phone, so that a field added by a later SDK stays here. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, platform, level, release, environment, sdk, breadcrumbs } = event
  const values = event.exception?.values?.map(({ type, value = '', stacktrace, mechanism }) => ({
    type,
    value: withoutPrivateTexts(value),
    stacktrace,
    mechanism,
  }))
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
    breadcrumbs,
    exception: { values },
  }
}
