/** The voice travels as G.711 µ-law, which every WebRTC stack and nearly every back channel has. */
export const VOICE_RATE = 8000
export const FRAME_MS = 20
export const FRAME_BYTES = (VOICE_RATE * FRAME_MS) / 1000
export const SILENCE = Buffer.alloc(FRAME_BYTES, 0xff)

/** About 40 dB below full scale. */
const AUDIBLE_LEVEL = 300
const MULAW_BIAS = 0x84
const SIGN_BIT = 0x80
const ALAW_INVERTED_BITS = 0x55

export function isAudible(frame: Buffer) {
  return frame.reduce((sum, code) => sum + magnitudeOf(code), 0) / frame.length > AUDIBLE_LEVEL
}

export function toAlaw(frame: Buffer) {
  return Buffer.from(frame.map((code) => alawCode(magnitudeOf(code), code & SIGN_BIT)))
}

/** On a 16-bit scale. */
function magnitudeOf(mulawCode: number) {
  const segment = (~mulawCode >> 4) & 7
  const step = ~mulawCode & 0xf
  return (((step << 3) + MULAW_BIAS) << segment) - MULAW_BIAS
}

function alawCode(magnitude: number, sign: number) {
  const segment = 32 - Math.clz32(magnitude >> 8)
  const step = (magnitude >> (Math.max(segment, 1) + 3)) & 0xf
  return (sign | (segment << 4) | step) ^ ALAW_INVERTED_BITS
}
