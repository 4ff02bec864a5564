import type { Unsubscribe } from '@homecam/protocol'

/** Sounds and vibrates for a ring with `ms` left, until the returned function is called. */
export type StartRinger = (ms: number) => Unsubscribe

const SAMPLE_RATE = 16_000
const SECONDS = 2.5
const NOTES = [
  { hertz: 659.25, at: 0 },
  { hertz: 523.25, at: 0.55 },
]
const PEAK = 0.45 * 0x7fff
const HEADER_BYTES = 44
/** Buzz, pause, buzz, pause: as long as one chime. */
const VIBRATION_MS = [500, 300, 500, 1200]

/** "Ding-dong" and a pause, as a WAV file that loops. */
export function chimeWav() {
  const samples = SAMPLE_RATE * SECONDS
  const bytes = new Uint8Array(HEADER_BYTES + 2 * samples)
  const view = new DataView(bytes.buffer)
  writeHeader(view)
  for (let index = 0; index < samples; index++) {
    const time = index / SAMPLE_RATE
    const level = NOTES.reduce((sum, { hertz, at }) => sum + strike(hertz, time - at), 0)
    view.setInt16(HEADER_BYTES + 2 * index, PEAK * level, true)
  }
  return bytes
}

/** Written out for the whole ring, so that it ends by itself. */
export function vibrationFor(ms: number) {
  return Array.from({ length: Math.ceil(ms / 1000 / SECONDS) }, () => VIBRATION_MS).flat()
}

function strike(hertz: number, age: number) {
  if (age < 0) return 0
  const phase = 2 * Math.PI * hertz * age
  const loudness = Math.min(1, age / 0.005) * Math.exp(-3 * age)
  return loudness * (Math.sin(phase) + 0.3 * Math.sin(2 * phase))
}

/** 16-bit mono PCM. */
function writeHeader(view: DataView) {
  const tag = (offset: number, text: string) =>
    [...text].forEach((letter, index) => view.setUint8(offset + index, letter.charCodeAt(0)))
  tag(0, 'RIFF')
  view.setUint32(4, view.byteLength - 8, true)
  tag(8, 'WAVEfmt ')
  view.setUint32(16, 16, true)
  view.setUint16(20, 1, true)
  view.setUint16(22, 1, true)
  view.setUint32(24, SAMPLE_RATE, true)
  view.setUint32(28, 2 * SAMPLE_RATE, true)
  view.setUint16(32, 2, true)
  view.setUint16(34, 16, true)
  tag(36, 'data')
  view.setUint32(40, view.byteLength - HEADER_BYTES, true)
}
