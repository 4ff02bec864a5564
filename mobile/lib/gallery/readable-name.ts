import { format } from 'date-fns/format'
import type { LocalMedia } from './media'

const EXTENSIONS = { snapshot: 'jpg', clip: 'mp4' }
/** With four bytes to a character, this stays under the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 50

const MARKUP = /<\/?[a-z]+>/gi
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\p{Cs}]/gu
const SEPARATORS = /[/\\|]/g
/** What a file system refuses, and what changes its meaning in a file's address. */
const UNSAFE = /[\p{Cc}<>:"?*%#^`{}[\]]/gu
/** Windows reserves these before a dot, whatever follows. */
const RESERVED = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]) ?\./i

export type Named = Pick<LocalMedia, 'kind' | 'deviceName' | 'channel' | 'createdAt'>

/** Such as `Porch 2027-01-06 14.03.22.mp4` or `Shed CH2 2027-01-06 14.03.22 (2).jpg`, in the phone's zone. */
export function readableName(media: Named, number = 1) {
  const channel = media.channel !== undefined && `CH${media.channel + 1}`
  const time = format(media.createdAt, 'yyyy-MM-dd HH.mm.ss')
  const words = [safeText(media.deviceName), channel, time, number > 1 && `(${number})`]
  return `${words.filter(Boolean).join(' ')}.${EXTENSIONS[media.kind]}`
}

function safeText(text: string) {
  const cleaned = text
    .normalize('NFC')
    .replace(MARKUP, '')
    .replace(INVISIBLE, '')
    .replace(SEPARATORS, '-')
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/\.{2,}/g, '.')
    .replace(/^[-.~ ]+/, '')
    .replace(RESERVED, '$1-')
  return [...cleaned].slice(0, MAX_CHARACTERS).join('').trim()
}
