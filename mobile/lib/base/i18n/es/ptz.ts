import type { ptz as english } from '@/lib/base/i18n/en/ptz'
import type { Texts } from '@/lib/base/i18n/texts'

export const ptz: Texts<typeof english> = {
  pad: 'Giro e inclinación',
  turn: {
    up: 'Inclinar hacia arriba',
    down: 'Inclinar hacia abajo',
    left: 'Girar a la izquierda',
    right: 'Girar a la derecha',
  },
  home: 'Volver a la posición inicial',
  faults: {
    cannot_turn: 'Esta cámara no puede girar. Necesita una fuente ONVIF con giro e inclinación.',
    no_home: 'Esta cámara no tiene posición inicial. Defínela en los ajustes de la propia cámara.',
    failed: 'La cámara no ha aceptado la orden. Inténtalo de nuevo.',
  },
}
