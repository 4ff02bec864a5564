import { type Alert, type AlertType, type Locale, localeSchema } from '@homecam/protocol'

export interface Notice {
  title: string
  lines: string[]
  link: string
  isUrgent: boolean
}

const WORDING: Record<Locale, Record<AlertType | 'hour' | 'day', string>> = {
  en: {
    motion: 'Motion detected',
    human: 'Person detected',
    face: 'Face detected',
    crying: 'Crying detected',
    doorbell_ring: 'Someone is at the door',
    missed_call: 'Missed call',
    offline: 'Went offline',
    hour: 'There have been many alerts. For up to an hour, more like this show only in the app.',
    day: 'The day’s mails of this kind are used up. For up to a day, more like this show only in the app.',
  },
  es: {
    motion: 'Movimiento detectado',
    human: 'Persona detectada',
    face: 'Cara detectada',
    crying: 'Llanto detectado',
    doorbell_ring: 'Llaman a la puerta',
    missed_call: 'Llamada perdida',
    offline: 'Se ha desconectado',
    hour: 'Ha habido muchas alertas. Durante una hora como máximo, las demás solo salen en la app.',
    day: 'Se han agotado los correos diarios de este tipo. Durante un día como máximo, los demás avisos solo salen en la app.',
  },
}

interface Setting {
  locale: string
  timeZone: string
  serverUrl: string
  /** No more go out for up to that long. */
  lastOf?: 'hour' | 'day'
}

export function noticeOf(alert: Alert, { locale, timeZone, serverUrl, lastOf }: Setting): Notice {
  const language = localeSchema.catch('en').parse(locale)
  const words = WORDING[language]
  const time = new Date(alert.occurredAt).toLocaleString(language, {
    dateStyle: 'medium',
    timeStyle: 'long',
    timeZone,
  })
  return {
    title: `${asHeaderText(alert.deviceName)}: ${words[alert.type]}`,
    lines: lastOf ? [time, words[lastOf]] : [time],
    link: `${serverUrl}/app/alerts/${alert.id}`,
    isUrgent: alert.type === 'doorbell_ring',
  }
}

/** Mail programs and ntfy decode what follows "=?" (RFC 2047). An invisible joiner prevents it. */
function asHeaderText(name: string) {
  return name.replace(/[\s\p{Cc}]+/gu, ' ').replaceAll('=?', '=\u2060?')
}
