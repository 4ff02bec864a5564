import type { captures as english } from '@/lib/base/i18n/en/captures'
import type { Texts } from '@/lib/base/i18n/texts'

export const captures: Texts<typeof english> = {
  cap: 'La grabación se detuvo al llegar al límite de 10 minutos.',
  abandoned: 'La grabación se detuvo tras un minuto sin contacto con {{device}}.',
  store_full: 'La grabación se detuvo porque {{device}} se quedó sin espacio.',
  interrupted: '{{device}} no pudo terminar la captura. Se conserva lo que llegó a grabar.',
  unconfirmed:
    '{{device}} no ha respondido, así que puede que no haya captura. La galería mostrará el resultado.',
  failed: 'No se capturó nada porque {{device}} no pudo hacerlo.',
  low_storage: 'La grabación se detuvo porque aquí quedan menos de 200 MB libres.',
  write_failed:
    'No se pudo guardar toda la captura. Libera espacio y el resto llegará desde {{device}}, que lo conserva 7 días.',
  not_started: 'No se capturó nada porque aquí no queda almacenamiento. Libera espacio.',
  no_picture: 'No se capturó nada porque {{device}} no tiene imagen ahora mismo.',
  too_late: 'No se capturó nada porque {{device}} ya no tenía ese momento cuando llegó la orden.',
  no_room:
    'No se capturó nada porque {{device}} no tiene espacio. Espera a que lleguen sus capturas pendientes o elimínalas.',
  busy: '{{device}} está procesando otras capturas. Reinténtalo en un momento.',
  gone: '{{device}} ya no tiene una captura que no había terminado de llegar.',
  removed: 'Se eliminó {{device}}. Lo que había llegado de su captura está en la galería.',
  notLive: {
    snapshot: 'No se hizo la foto: la imagen no está en directo.',
    record: 'No se está grabando: la imagen no está en directo.',
  },
  recording: {
    badge: 'REC',
    badgeChannel: 'Canal {{number}}',
    asking: 'Iniciando…',
    asked: 'Esperando a que la cámara confirme la grabación',
    now: 'Grabando',
    lead_one: 'Incluye el segundo anterior a tu toque',
    lead_other: 'Incluye los {{count}} segundos anteriores a tu toque',
    late_one: 'Falta el principio: empieza un segundo después de tu toque',
    late_other: 'Falta el principio: empieza {{count}} segundos después de tu toque',
    elsewhere: 'Se graba el canal {{number}}, no el que ves',
    show: 'Ver el canal {{number}}',
    cap: 'Máxima calidad, hasta {{minutes}} minutos',
  },
  transfer: {
    asked: 'La cámara no ha confirmado este clip',
    running: 'Guardando el clip…',
    camera: 'El clip espera a que la cámara se reconecte',
    wifi: 'El clip está en la cámara, a la espera de wifi',
    storage: 'Libera espacio para terminar de guardar el clip',
    leaveForWifi: 'Transferir cuando haya wifi',
    useMobileData: 'Transferir con datos móviles',
  },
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
