import { breadcrumbsIntegration, init } from '@sentry/react-native'
import Constants from 'expo-constants'
import { scrubEvent } from './scrub-event'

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
