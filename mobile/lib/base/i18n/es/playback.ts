import type { playback as english } from '@/lib/base/i18n/en/playback'
import type { Texts } from '@/lib/base/i18n/texts'

export const playback: Texts<typeof english> = {
  title: 'Grabaciones',
  offline: 'Sin conexión con tu servidor. No se pueden ver las grabaciones.',
  sources: { cloud: 'Nube', card: 'Tarjeta de memoria' },
  everything: 'Todo',
  chooseDay: 'Elegir un día',
  chooseDayNow: '{{day}}, elegir un día',
  previousDay: 'Día anterior',
  nextDay: 'Día siguiente',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  timeline: 'Línea de tiempo',
  zoomIn: 'Ampliar la línea de tiempo',
  zoomOut: 'Reducir la línea de tiempo',
  previousEvent: 'Evento anterior',
  nextEvent: 'Evento siguiente',
  export: 'Exportar clip',
  exportHint: 'El clip va a la galería, donde puedes recortarlo y compartirlo.',
  ranges: { whole: 'Grabación completa ({{length}})', from: '{{length}} desde {{time}}' },
  exported: 'El clip está en la galería.',
  exportedParts: 'La grabación tiene cortes, así que está en la galería como {{length}} clips.',
  notSaved: 'No se ha guardado. {{cause}}',
  noPicture: 'Aún no hay imagen que guardar.',
  reach: {
    nothing: 'Aún no hay nada grabado',
    backTo: 'Hay grabaciones desde {{start}}, {{length}}',
    today: 'hoy ({{time}})',
    yesterday: 'ayer',
    day: 'el {{day}}',
    seconds_one: 'cerca de un segundo',
    seconds_other: 'unos {{count}} segundos',
    minutes_one: 'cerca de un minuto',
    minutes_other: 'unos {{count}} minutos',
    hours_one: 'cerca de una hora',
    hours_other: 'unas {{count}} horas',
    days_one: 'cerca de un día',
    days_other: 'unos {{count}} días',
    weeks_one: 'cerca de una semana',
    weeks_other: 'unas {{count}} semanas',
    months_one: 'cerca de un mes',
    months_other: 'unos {{count}} meses',
  },
  states: {
    no_plan: {
      title: 'No hay un plan de nube activo',
      message: 'Activa el plan en los ajustes del dispositivo.',
    },
    no_card: {
      title: 'No hay tarjeta insertada',
      message: 'Ponle una tarjeta al dispositivo para grabar todo el día.',
    },
    no_recordings: {
      title: 'No hay grabaciones este día',
      message: 'Prueba otro día, o la otra fuente.',
    },
    no_events: { title: 'No hay eventos así este día', message: 'Elige otro tipo, o Todo.' },
    events_not_recorded: {
      title: 'Estos eventos no tienen grabación aquí',
      message: 'Prueba la otra fuente, o elige Todo.',
    },
    not_recorded: {
      title: 'No hay nada grabado a esta hora',
      message: 'Pulsa Reproducir para ver la grabación más cercana, o prueba la otra fuente.',
    },
    being_made: {
      title: 'Este clip aún no ha llegado',
      message: 'El dispositivo lo envía cuando termina el evento. Entonces se verá aquí.',
    },
    ended: {
      title: 'Fin de las grabaciones del día',
      message: 'Elige otra hora u otro día.',
    },
    card_error: {
      title: 'No se puede leer la tarjeta',
      message: 'Revisa la tarjeta en los ajustes del dispositivo.',
    },
    device_offline: {
      title: 'El dispositivo está desconectado',
      message: 'Su tarjeta, y los clips que aún no ha enviado, se verán cuando vuelva.',
    },
    phone_offline: {
      title: 'Sin conexión',
      message: 'La reproducción seguirá cuando vuelva la conexión con el servidor.',
    },
    unreachable: { title: 'La grabación no ha llegado', message: 'El servidor no ha respondido.' },
    device_silent: {
      title: 'El dispositivo no responde',
      message: 'Puede estar apagado, o haber perdido la conexión.',
    },
    storage_unavailable: {
      title: 'El servidor no accede a su almacenamiento',
      message: 'Inténtalo más tarde, o prueba la tarjeta.',
    },
    gone: { title: 'Esta grabación ya no está', message: 'La grabación se ha eliminado.' },
    damaged: {
      title: 'Esta grabación está dañada',
      message: 'El archivo se ha alterado o cortado, y no se puede reproducir.',
    },
    failed: {
      title: 'No se puede abrir esta grabación',
      message: 'Comprueba que aquí queda espacio libre.',
    },
  },
}
