import type { ErrorEvent } from '@sentry/react-native'
import { withoutPrivateTexts } from './private-texts'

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
