import { AAC_FRAME_SAMPLES } from '@homecam/protocol'
import { aacFormat } from './aac'
import { NO_PROBING, runFfmpeg, words, type Ffmpeg } from './ffmpeg'
import { FLV_SOUND_HEADER, flvAacConfigTag, flvOutput, flvReader, flvSoundTag } from './flv'
import type { AudioFormat, AudioFrame, Frame } from './frames'
import { recordReader } from './records'

const SAMPLE_RATE = 48_000
const MAX_GAP_MS = 1000
const MAX_QUEUED_BYTES = 1_000_000
const OPUS_PACKET_BYTES = 120
const OPUS: AudioFormat = {
  codec: 'opus',
  sampleRate: SAMPLE_RATE,
  channels: 1,
  config: Buffer.alloc(0),
}
const SAMPLES: AudioFormat = { ...OPUS, codec: 'float', sampleRate: 16_000 }
/** Half of what the crying model hears at once. */
const SAMPLES_IN_PACKET = 7800

/** Stretches, pads or trims the sound to fit its timestamps, so counting samples tells the time. */
const FOLLOW_TIMESTAMPS = `aresample=${SAMPLE_RATE}:async=500:min_hard_comp=0.05`

export const AAC_ENCODER = words(
  `-af ${FOLLOW_TIMESTAMPS},aformat=channel_layouts=mono|stereo -c:a aac -aac_coder fast -b:a 64k`
)

/** G.711 is mono at 8 kHz. */
export type SoundFormat = AudioFormat | { codec: 'alaw' | 'mulaw' }
type OnPacket = (data: Buffer, format: AudioFormat) => void

const TARGETS = {
  aac: {
    options: [...AAC_ENCODER, ...flvOutput(1)],
    packetSamples: AAC_FRAME_SAMPLES,
    delaySamples: AAC_FRAME_SAMPLES,
    reader: aacReader,
  },
  opus: opusTarget(FOLLOW_TIMESTAMPS),
  loweredOpus: opusTarget(`${FOLLOW_TIMESTAMPS},volume=-15dB`),
  samples: {
    options: words(`-af ${FOLLOW_TIMESTAMPS} -ac 1 -ar ${SAMPLES.sampleRate}
      -f f32le -flush_packets 1 pipe:1`),
    packetSamples: (SAMPLES_IN_PACKET * SAMPLE_RATE) / SAMPLES.sampleRate,
    delaySamples: 0,
    reader: evenPackets(SAMPLES_IN_PACKET * Float32Array.BYTES_PER_ELEMENT, SAMPLES),
  },
}

function opusTarget(filter: string) {
  return {
    // At a constant rate every packet has one size, so the pipe needs no container.
    options: words(`-map 0:a -af ${filter} -ac 1 -c:a libopus -b:a 48k -vbr off
      -frame_duration 20 -compression_level 3 -f data -flush_packets 1 pipe:1`),
    packetSamples: 960,
    delaySamples: 312,
    reader: evenPackets(OPUS_PACKET_BYTES, OPUS),
  }
}

function evenPackets(bytes: number, format: AudioFormat) {
  return (onPacket: OnPacket) =>
    recordReader(
      () => bytes,
      (packet) => onPacket(Buffer.from(packet), format)
    )
}

/** Re-encodes AAC or G.711. It starts with its first frame, and again after a change or a gap. */
export class SoundConverter {
  private run?: { ffmpeg: Ffmpeg; format: SoundFormat; origin: number }
  private lastInputAt = 0
  private lastOutputAt = 0

  constructor(
    private target: keyof typeof TARGETS,
    private onFrame: (frame: AudioFrame) => void
  ) {}

  write({ at, data, format }: Frame<SoundFormat>) {
    if (format !== this.run?.format || at - this.lastInputAt > MAX_GAP_MS) void this.stop()
    this.lastInputAt = at
    this.run ??= { ffmpeg: this.start(format, at), format, origin: at }
    const input = this.run.ffmpeg.pipe(0)
    if (input.destroyed || input.writableLength > MAX_QUEUED_BYTES) return void this.stop()
    const codec = format.codec as Exclude<SoundFormat['codec'], 'opus' | 'float'>
    input.write(flvSoundTag(codec, Math.round(at - this.run.origin), data))
  }

  async stop() {
    const run = this.run
    this.run = undefined
    await run?.ffmpeg.stop()
  }

  private start(format: SoundFormat, origin: number) {
    const { options, packetSamples, delaySamples, reader } = TARGETS[this.target]
    const ffmpeg = runFfmpeg([...NO_PROBING, ...words('-f flv -i pipe:0'), ...options])
    let samples = -delaySamples
    const onPacket: OnPacket = (data, packetFormat) => {
      const at = origin + (samples * 1000) / SAMPLE_RATE
      samples += packetSamples
      if (at <= this.lastOutputAt) return
      this.lastOutputAt = at
      this.onFrame({ at, decodeAt: at, key: true, data, format: packetFormat })
    }
    ffmpeg.pipe(1).on('data', reader(onPacket))
    ffmpeg.pipe(0).write(FLV_SOUND_HEADER)
    if (format.codec === 'aac') ffmpeg.pipe(0).write(flvAacConfigTag(format.config))
    return ffmpeg
  }
}

/** Reads the FLV that `AAC_ENCODER` writes. */
export function aacReader(onPacket: (data: Buffer, format: AudioFormat, time: number) => void) {
  let format: AudioFormat | undefined
  return flvReader(({ data, config, time }) => {
    format ??= aacFormat(config)
    if (format) onPacket(data, format, time)
  })
}
