import { execFileSync } from 'node:child_process'
import { garbled, holds, outcomeOf, typists } from '@test/properties'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { SILENCE, toAlaw } from '../../src/talk/g711'
import { parseSpeaker } from '../../src/talk/speaker'
import { VoiceBuffer } from '../../src/talk/voice-buffer'
import { rtpPacket } from '../support/mock-rtsp'

const QUIET = SILENCE[0]

/** Takes what arrives in each 20 ms, and tells which frame plays in it. */
function played(arrivals: number[][], contentOf = (index: number) => index) {
  const buffer = new VoiceBuffer()
  return arrivals.map((indexes) => {
    for (const index of indexes) {
      // The timestamp wraps at the third frame.
      buffer.add(rtpPacket(Buffer.alloc(160, contentOf(index)), index, (index - 3) * 160, false))
    }
    return buffer.next()[0]
  })
}

it('plays a clean stream at once, puts swapped packets in order and goes on after a loss', () => {
  expect(played([[1], [2], [3], [], []])).toEqual([1, 2, 3, 3, QUIET])
  expect(played([[1], [3], [2], [4, 2], []])).toEqual([1, 1, 2, 3, 4])
  expect(played([[1], [], [3], [4], [5], [2], []])).toEqual([1, 1, QUIET, QUIET, 3, 4, 5])
})

it('works off a backlog in the pauses, and holds a bounded one', () => {
  const pausing = (index: number) => (index > 1 && index < 6 ? QUIET : index)
  expect(played([[1, 2, 3, 4, 5, 6, 7], [], []], pausing)).toEqual([1, 6, 7])
  expect(played([Array.from({ length: 50 }, (_, index) => index + 1)])).toEqual([36])
})

it('turns every µ-law code into an A-law code of the same level, as ffmpeg reads them', () => {
  const decode = (law: string, input: Buffer) => {
    const args = `-v error -f ${law} -ar 8000 -i - -f s16le -`.split(' ')
    const pcm = execFileSync('ffmpeg', args, { input })
    return Array.from(input, (_, index) => pcm.readInt16LE(2 * index))
  }
  const codes = Buffer.from(Array.from({ length: 256 }, (_, code) => code))
  const converted = decode('alaw', toAlaw(codes))
  decode('mulaw', codes).forEach((level, code) => {
    expect(Math.abs(converted[code] - level)).toBeLessThanOrEqual(8 + Math.abs(level) / 30)
  })
})

it('reads a speaker as people type it, and names the choices for anything else', () => {
  expect(parseSpeaker(' None ')()).toBeNull()
  expect(parseSpeaker('ALSA:plughw:1,0')().at(-1)).toBe('plughw:1,0')
  expect(parseSpeaker('file:/a b/-c:d')().at(-1)).toBe('file:/a b/-c:d')
  for (const text of ['', 'loud', 'file:', 'none:1', 'alsa:-y']) {
    expect(() => parseSpeaker(text)).toThrow('--speaker is one of')
  }
})

it('reads a speaker in any case and spacing, and lets no name become an option of ffmpeg', () => {
  const texts = garbled('alsa:-y', 'alsa:hw:1,0', 'file:-y', 'muted')
  const property = fc.property(typists, texts, (type, text) => {
    expect(parseSpeaker(`${type('alsa:')}hw:CARD=Usb\r\n`)().at(-1)).toBe('hw:CARD=Usb')
    const { value, error } = outcomeOf(() => parseSpeaker(text)())
    if (error) expect(error.message).toContain('--speaker is one of')
    else expect(value.at(-1)).not.toMatch(/^-./)
  })
  holds(property)
})
