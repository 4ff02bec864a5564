import type { card as english } from '@/lib/base/i18n/en/card'
import type { Texts } from '@/lib/base/i18n/texts'

export const card: Texts<typeof english> = {
  hints: {
    none: 'Inicia el dispositivo con una tarjeta para grabar todo el tiempo.',
    ok: 'Graba todo el tiempo. Cuando se llena, se borran las grabaciones más antiguas.',
    full: 'Sigue grabando. Las grabaciones más antiguas dejan sitio a las nuevas.',
    error:
      'No está grabando. Comprueba que la tarjeta esté puesta, admita escritura y tenga espacio. Si ya no la tienes, al formatear se empieza una nueva.',
  },
  crowded:
    'El disco de la tarjeta está lleno, así que solo guarda {{length}}. Libera espacio en ese disco, o dale uno propio a este dispositivo.',
  diskFull:
    'El disco de la tarjeta está lleno. Libera espacio, o dale uno propio a este dispositivo.',
  offline: 'Podrás reproducir o formatear la tarjeta cuando el dispositivo esté conectado.',
  format: 'Formatear tarjeta',
  question: '¿Formatear la tarjeta de {{name}}?',
  warning:
    'Todas tus grabaciones de la tarjeta se borran para siempre. Sus otros archivos, los clips de la nube y tu galería se conservan.',
  confirm: 'Borrar grabaciones',
  formatted: 'Tarjeta formateada',
  unanswered:
    'El dispositivo no respondió, así que no se sabe si la tarjeta se formateó. En Grabaciones puedes ver lo que contiene.',
  notFormatted: 'No se pudo formatear la tarjeta. Comprueba que esté puesta y admita escritura.',
}
