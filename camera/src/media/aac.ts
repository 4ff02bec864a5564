import type { AudioFormat } from './frames'

const LOW_COMPLEXITY = 2
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
]

/** The format that an AudioSpecificConfig names, if it is mono or stereo AAC-LC. */
export function aacFormat(config: Buffer): AudioFormat | undefined {
  if (config.length < 2) return undefined
  const bits = config.readUInt16BE(0)
  const sampleRate = SAMPLE_RATES[(bits >> 7) & 0xf]
  const channels = (bits >> 3) & 0xf
  if (bits >> 11 !== LOW_COMPLEXITY || !sampleRate || channels < 1 || channels > 2) return undefined
  return { codec: 'aac', sampleRate, channels, config }
}
