import type { talk as english } from '@/lib/base/i18n/en/talk'
import type { Texts } from '@/lib/base/i18n/texts'

export const talk: Texts<typeof english> = {
  talk: 'Hablar',
  call: 'Llamar',
  noSpeaker: 'Sin altavoz',
  connecting: 'Conectando…',
  active: { hold: 'Hablando', toggle: 'Terminar', call: 'Colgar' },
  microphoneOn: 'Micrófono encendido',
  openSettings: 'Abrir Ajustes',
  problems: {
    denied: 'Para hablar hace falta el micrófono. Permítelo para Home Camera en Ajustes.',
    deniedInBrowser:
      'Para hablar hace falta el micrófono. Permítelo en los ajustes del sitio, junto a la dirección.',
    insecure: 'Para hablar hace falta HTTPS. El navegador no da el micrófono a una dirección HTTP.',
    no_microphone: 'No hay micrófono, o lo está usando otra app.',
    busy: 'El dispositivo está en una llamada',
    no_speaker: 'No se puede hablar: ni esta cámara ni su ordenador tienen un altavoz disponible.',
    failed: 'El dispositivo no pudo reproducir tu voz. Revisa su altavoz y vuelve a intentarlo.',
    interrupted: 'Sonó el timbre, así que se apagó el micrófono.',
    unanswered: 'El dispositivo no respondió, así que se apagó el micrófono.',
  },
}
