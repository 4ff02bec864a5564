import type { ring as english } from '@/lib/base/i18n/en/ring'
import type { Texts } from '@/lib/base/i18n/texts'

export const ring: Texts<typeof english> = {
  answer: 'Contestar',
  decline: 'Rechazar',
  snapshot: 'Quién ha llamado',
  answeredElsewhere: 'Se contestó en otro teléfono.',
  over: 'El timbre ya no está sonando.',
  pressedInCall: 'Han pulsado el timbre.',
  channels: { alerts: 'Alertas', rings: 'Timbre' },
  alerts: {
    motion: 'Movimiento detectado',
    human: 'Persona detectada',
    face: 'Cara detectada',
    crying: 'Llanto detectado',
    doorbell_ring: 'Llaman a la puerta',
    missed_call: 'Llamada perdida',
    offline: 'Se ha desconectado',
  },
}
