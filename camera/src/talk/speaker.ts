import { existsSync, readdirSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { UserError } from '@homecam/protocol'
import { lastLine, NO_PROBING, runFfmpeg, words } from '../media/ffmpeg'
import { FLV_SOUND_HEADER, flvSoundTag } from '../media/flv'
import { FRAME_MS } from './g711'
import { MAX_QUEUED_BYTES, type VoiceOutput } from './output'

const ALSA_DEVICES = '/dev/snd'
/** Many sound cards play nothing else. */
const CARD_FORMAT = words('-ar 48000 -ac 2')

/** ffmpeg's output options, or null for no speaker. Asked at each talk, as one may be plugged in. */
export type Speaker = () => string[] | null

export function parseSpeaker(text = 'auto'): Speaker {
  const [, kind = '', name] = /^(\w+)(?::\s*(.+))?$/s.exec(text.trim()) ?? []
  switch (kind.toLowerCase() + (name ? ':' : '')) {
    case 'auto':
      return systemOutput
    case 'none':
      return () => null
    case 'muted':
      return () => words('-f null -')
    case 'alsa:':
      if (name!.startsWith('-')) break
      return () => alsa(name!)
    case 'file:':
      return () => [...words('-f s16le -flush_packets 1 -y'), `file:${resolve(name!)}`]
  }
  throw new UserError('--speaker is one of auto, none, muted, alsa:DEVICE and file:PATH.')
}

export function openSpeaker(output: string[], signal: AbortSignal): VoiceOutput {
  // Raw input would be read in blocks of up to a tenth of a second.
  const ffmpeg = runFfmpeg([...NO_PROBING, ...words('-f flv -i pipe:0'), ...output])
  signal.addEventListener('abort', () => void ffmpeg.stop())
  const input = ffmpeg.pipe(0)
  input.write(FLV_SOUND_HEADER)
  let frames = 0
  return {
    play(frame) {
      if (input.writableLength > MAX_QUEUED_BYTES) return
      input.write(flvSoundTag('mulaw', frames++ * FRAME_MS, frame))
    },
    ended: ffmpeg.ended.then(lastLine),
  }
}

function systemOutput() {
  if (process.platform === 'darwin') return [...CARD_FORMAT, ...words('-f audiotoolbox -')]
  const { PULSE_SERVER, XDG_RUNTIME_DIR } = process.env
  if (PULSE_SERVER || (XDG_RUNTIME_DIR && existsSync(join(XDG_RUNTIME_DIR, 'pulse', 'native')))) {
    return words('-f pulse -buffer_duration 80 homecam')
  }
  const devices = existsSync(ALSA_DEVICES) ? readdirSync(ALSA_DEVICES) : []
  return devices.some((device) => /^pcmC\d+D\d+p$/.test(device)) ? alsa('default') : null
}

function alsa(device: string) {
  return [...CARD_FORMAT, '-f', 'alsa', device]
}
