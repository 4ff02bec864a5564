import { isIP } from 'node:net'
import { InvalidArgumentError } from 'commander'
import { expandHome } from './common'
import { option } from './option'

const MIN_CARD_BYTES = 10e6
const UNIT_BYTES: Record<string, number> = { m: 1e6, g: 1e9, t: 1e12 }

export function cardOption() {
  return option(
    '--card <dir>',
    'the folder that records all the time, or none (default: card, inside --data)'
  ).argParser(parseCard)
}

export function cardSizeOption() {
  return option(
    '--card-size <size>',
    'such as 500MB or 64GB; remembered (default: a tenth of the free space, at most 32GB)'
  ).argParser(parseCardSize)
}

export function confirmCardSizeOption() {
  return option(
    '--confirm-card-size <code>',
    "agree to a smaller size that deletes recordings, with the log's code"
  )
}

export function speakerOption() {
  return option(
    '--speaker <output>',
    'where a voice plays: auto, none, muted, alsa:DEVICE, file:PATH'
  )
}

export function modelsOption() {
  return option('--models <dir>', 'a folder with yamnet.tflite, in place of its download')
}

export function parseIpAddress(text: string) {
  if (!isIP(text.trim())) throw new InvalidArgumentError('Give an IP address of this computer.')
  return text.trim()
}

function parseCard(text: string) {
  if (text.trim() === '') throw new InvalidArgumentError('Give a folder, or none.')
  return /^\s*none\s*$/i.test(text) ? false : expandHome(text)
}

function parseCardSize(text: string) {
  const [, amount, unit] = /^\s*(\d+(?:\.\d+)?)\s*([mgt])b?\s*$/i.exec(text) ?? []
  const bytes = Math.round(Number(amount) * (UNIT_BYTES[unit?.toLowerCase() ?? ''] ?? NaN))
  if (bytes >= MIN_CARD_BYTES) return bytes
  throw new InvalidArgumentError('Give a size of 10MB or more, in MB, GB or TB.')
}
