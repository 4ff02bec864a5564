import type { captures as english } from '../en/captures'
import type { Texts } from '../texts'

export const captures: Texts<typeof english> = {
  cap: 'La grabación se detuvo al llegar al límite de 10 minutos. El clip se conserva.',
  abandoned:
    'La grabación se detuvo tras un minuto sin contacto con {{device}}. El clip se conserva.',
  store_full: 'La grabación se detuvo porque {{device}} se quedó sin espacio. El clip se conserva.',
  interrupted: '{{device}} no pudo terminar la captura. Se conserva lo que llegó a grabar.',
  low_storage:
    'La grabación se detuvo porque aquí quedan menos de 200 MB libres. El clip se conserva.',
  write_failed:
    'No se pudo guardar toda la captura. Libera espacio y el resto llegará desde {{device}}, que lo conserva 7 días.',
  not_started: 'No se capturó nada porque aquí no queda almacenamiento. Libera espacio.',
  no_picture: 'No se capturó nada porque {{device}} no tiene imagen ahora mismo.',
  too_late: 'No se capturó nada porque la orden llegó demasiado tarde a {{device}}.',
  no_room:
    'No se capturó nada porque {{device}} no tiene espacio. Espera a que lleguen sus capturas pendientes o elimínalas.',
  busy: '{{device}} está procesando otras capturas. Reinténtalo en un momento.',
  gone: '{{device}} ya no tiene una captura que no había terminado de llegar.',
  removed: 'Se eliminó {{device}}. Lo que había llegado de su captura está en la galería.',
  stoppedBy: {
    cap: 'La grabación se detuvo al llegar al límite de 10 minutos.',
    abandoned: 'La grabación se detuvo tras un minuto sin contacto con la cámara.',
    store_full: 'La grabación se detuvo porque la cámara se quedó sin espacio.',
    interrupted: 'La grabación se detuvo por una interrupción en la cámara.',
    low_storage: 'La grabación se detuvo porque aquí quedaban menos de 200 MB libres.',
    write_failed: 'La grabación se detuvo porque no se pudo guardar aquí.',
    app_closed: 'La grabación se detuvo porque se cerró la app.',
  },
}
