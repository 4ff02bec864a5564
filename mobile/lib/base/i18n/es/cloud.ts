import type { cloud as english } from '@/lib/base/i18n/en/cloud'
import type { Texts } from '@/lib/base/i18n/texts'

export const cloud: Texts<typeof english> = {
  title: 'Plan en la nube',
  active: 'Guardar clips en la nube',
  onHint: 'Cada detección o timbrazo se guarda, cifrado, en tu servidor.',
  offHint:
    'No se guardan clips nuevos, ni los que el dispositivo aún no haya enviado. Los anteriores se conservan hasta que caduquen.',
  keep: 'Conservar los clips',
  keepHint: 'Los clips más antiguos se borran cada noche.',
  days: '{{days}} días',
  usage: 'Tus dispositivos usan {{used}} de {{quota}}.',
  full: 'En la nube no cupieron {{days}} días, y los clips más antiguos se borraron antes de tiempo.',
  tooSmall: 'En la nube no caben {{days}} días. A este ritmo hay sitio para {{length}}.',
  shorten: {
    question: '¿Conservar los clips solo {{days}} días?',
    warning:
      'Los clips de este dispositivo con más de {{days}} días se borran para siempre esta noche.',
    confirm: 'Borrar clips antiguos',
  },
  notLoaded: 'No se pudo cargar el plan en la nube. {{cause}}',
}
