import type { gallery as english } from '../en/gallery'
import type { Texts } from '../texts'

export const gallery: Texts<typeof english> = {
  kinds: { snapshot: 'Foto', clip: 'Clip' },
  states: {
    asked: 'Sin confirmar',
    recording: 'Grabando',
    on_camera: 'En la cámara',
    cut_short: 'Incompleto',
  },
  today: 'Hoy',
  yesterday: 'Ayer',
  summary_one: '{{count}} captura · {{size}}',
  summary_other: '{{count, number}} capturas · {{size}}',
  filters: { snapshot: 'Fotos', clip: 'Grabaciones', all: 'Todo' },
  empty: {
    title: 'Aún no hay capturas',
    message:
      'Las fotos y grabaciones que hagas en la vista en directo se guardan aquí, en este dispositivo.',
    action: 'Ir a Dispositivos',
  },
  noMatch: {
    title: 'Sin resultados',
    message: 'Ninguna captura coincide con estos filtros.',
    action: 'Mostrar todo',
  },
  select: 'Elegir',
  selected: 'Elegidas: {{count, number}}',
  selectAll: 'Todas',
  selectNone: 'Ninguna',
  selectDay: 'Elegir {{day}}',
  deselectDay: 'Desmarcar {{day}}',
  lastCapture: 'Última captura',
  recent: 'Capturas recientes',
  share: 'Compartir',
  shareFailed: 'No se pudo compartir esta captura.',
  save: {
    photos: 'Guardar',
    downloads: 'Descargar',
    done: {
      photos_one: 'Guardada en tus fotos',
      photos_other: '{{count, number}} capturas guardadas en tus fotos',
      downloads_one: 'Descarga iniciada',
      downloads_other: '{{count, number}} descargas iniciadas',
    },
    failed:
      'Guardadas: {{saved, number}} de {{total, number}}. El resto no se pudo guardar: comprueba el espacio libre.',
    unfinished:
      'Guardadas: {{saved, number}} de {{total, number}}. El resto aún no ha llegado de la cámara.',
    refusedTitle: 'Permite añadir a tus fotos',
    refusedMessage:
      'Para guardar hace falta permiso para añadir a tus fotos. Home Camera no mira las que ya tienes.',
    openSettings: 'Abrir Ajustes',
  },
  delete: {
    action: 'Eliminar',
    title_one: '¿Eliminar esta captura?',
    title_other: '¿Eliminar {{count, number}} capturas?',
    message: 'No se puede deshacer. Las copias que hayas guardado o compartido se conservan.',
    unfinished:
      'También se descarta lo que se está grabando o sigue en la cámara. No se puede deshacer.',
    failed_one: 'No se pudo eliminar una captura.',
    failed_other: 'No se pudieron eliminar {{count, number}} capturas.',
  },
  viewer: {
    position: '{{index, number}} de {{count, number}}',
    pixels: '{{width}} × {{height}}',
    newer: 'Más reciente',
    older: 'Más antigua',
    play: 'Reproducir',
    pause: 'Pausar',
    mute: 'Silenciar',
    unmute: 'Activar sonido',
    scrubber: 'Posición',
    recording: 'Aún se está grabando. Podrás verlo aquí cuando termine.',
    waitingFor: {
      camera: 'Sigue en la cámara. Terminará de llegar cuando haya conexión con ella.',
      wifi: 'Sigue en la cámara. Terminará de llegar cuando tengas wifi.',
      storage: 'Sigue en la cámara. Libera espacio en este dispositivo y terminará de llegar.',
    },
    waitForWifi: 'Esperar al wifi',
    fetchNow: 'Usar datos móviles',
    starting: 'Llegando de la cámara…',
    arriving: 'Llegando de la cámara: {{percent, number}} %',
    cut_short: 'Incompleto: el final de este clip no llegó.',
    unreadable: 'Este archivo no está o no se puede abrir.',
    goneTitle: 'Captura no encontrada',
    goneMessage: 'Se eliminó, o se hizo en otro dispositivo o con otra cuenta.',
  },
  trim: {
    action: 'Recortar',
    start: 'Inicio',
    end: 'Fin',
    result: 'De {{start}} a {{end}} · {{size}}',
    confirm: 'Guardar copia',
    done: 'Clip recortado y guardado. El original se conserva.',
    failed: 'No se pudo recortar este clip. El original no ha cambiado.',
    noRoom: 'El clip recortado necesita {{size}} de espacio libre.',
    tooShort: 'Este clip es demasiado corto para recortarlo.',
  },
  left: {
    title: 'Capturas de sesiones anteriores',
    unknownAccount: 'Cuenta desconocida',
    open: 'El servidor cerró esta sesión. Vuelve a iniciarla para ver estas capturas. Si la cuenta ya no existe, guárdalas antes de entrar con otra.',
    locked:
      'Inicia sesión con esta cuenta para ver estas capturas. Si su servidor ya no existe, podrás guardarlas con la última contraseña que usaste aquí.',
    password: 'Contraseña de esta cuenta',
    unlock: 'Desbloquear',
    wrong: 'Esa no es la última contraseña que se usó aquí.',
    paused: 'Demasiados intentos. Espera un minuto.',
    unlocked: 'Desbloqueadas. Ya puedes guardar estas capturas.',
    saveFirst:
      'Si cierras la sesión, solo este servidor podrá volver a abrir tus capturas. Si puede que deje de existir, guárdalas antes.',
    sealed:
      'Inicia sesión con esta cuenta para ver estas capturas. Si ya no existe, pasarán a una cuenta nueva con el mismo correo en el mismo servidor.',
  },
}
