import type { alerts as english } from '@/lib/base/i18n/en/alerts'
import type { Texts } from '@/lib/base/i18n/texts'

export const alerts: Texts<typeof english> = {
  types: {
    motion: 'Movimiento',
    human: 'Persona',
    face: 'Cara',
    crying: 'Llanto',
    doorbell_ring: 'Timbre',
    missed_call: 'Llamada perdida',
    offline: 'Sin conexión',
  },
  channel: 'Canal {{number}}',
  unread: 'Sin leer',
  unreadMark: 'sin leer',
  markAllRead: 'Marcar leídas',
  showAll: 'Ver todas las alertas',
  delete: 'Eliminar',
  deleteNamed: 'Eliminar: {{name}}',
  notMarked: 'No se marcó como leída. {{cause}}',
  notDeleted: 'La alerta no se eliminó. {{cause}}',
  notOpened: 'No se pudo abrir esta alerta',
  deviceGone:
    '{{deviceName}} ya no está entre tus dispositivos, así que no hay nada que reproducir.',
  empty: {
    none: {
      title: 'No hay alertas',
      message: 'Aquí aparece lo que notan tus dispositivos. Elige qué detectar en sus ajustes.',
    },
    filtered: { title: 'Ninguna alerta coincide', message: 'Prueba con otro filtro.' },
    failed: {
      title: 'Tus alertas no se cargaron',
      message: 'Aparecerán cuando tu servidor responda.',
    },
  },
  delivery: {
    title: 'Con la app cerrada',
    unset: 'Las alertas solo llegan mientras la app está abierta.',
    set: 'Las alertas y las llamadas también llegan con la app cerrada.',
    unknown: 'Este ajuste no se cargó.',
    reload: 'Cargarlo de nuevo',
    email: 'Enviar alertas por correo',
    noMailServer:
      'Tu servidor no tiene servidor de correo: los mensajes se quedan en su bandeja de salida.',
    mailHold: {
      rings: 'Se han agotado los correos diarios de llamadas. Vuelven en un día como máximo.',
      alerts:
        'Se han agotado los correos diarios de alertas y vuelven en un día como máximo. Las llamadas se siguen enviando.',
      codes:
        'Por ahora se han agotado los correos con códigos de acceso. Suelen volver en dos horas.',
      failing:
        'El servidor de correo no aceptó el último mensaje. El registro de tu servidor indica el motivo.',
    },
    ntfy: 'Enviar alertas a ntfy',
    subscribe:
      'En la app ntfy, añade una suscripción con este servidor y este tema. No compartas el tema. Al desactivar y activar se crea otro.',
    server: 'Servidor ntfy',
    topic: 'Tema',
  },
}
