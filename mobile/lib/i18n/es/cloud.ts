import type { cloud as english } from '../en/cloud'
import type { Texts } from '../texts'

export const cloud: Texts<typeof english> = {
  title: 'Plan en la nube',
  active: 'Guardar clips en la nube',
  onHint: 'Cada detección o timbrazo se guarda, cifrado, en tu servidor.',
  offHint: 'No se guardan clips nuevos. Los anteriores se conservan hasta que caduquen.',
  keep: 'Conservar los clips',
  keepHint: 'Los clips más antiguos se borran cada noche.',
  days: '{{days}} días',
  usage: 'Tus dispositivos usan {{used}} de {{quota}}.',
  full: 'El espacio en la nube se llenó, y los clips más antiguos se borraron antes de tiempo.',
  notLoaded: 'No se pudo cargar el plan en la nube. {{cause}}',
}
