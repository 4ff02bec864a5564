import { buffers, casings, cutters, damaged, holds, outcomeOf } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { SourceError } from '../../src/source/feed'
import { messageReader } from '../../src/source/rtsp/messages'

const packets = fc.tuple(fc.nat(255), buffers(300)).map(([channel, data]) => ({
  bytes: Buffer.from([0x24, channel, data.length >> 8, data.length & 0xff, ...data]),
  read: [[channel, data.toString('hex')]],
}))

const replies = fc
  .record({
    status: fc.integer({ min: 100, max: 599 }),
    session: fc.stringMatching(/^[\w$;=]+$/),
    body: fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('v=0\r\n\r\n$RTSP/1.0 200')),
    lineEnd: fc.constantFrom('\r\n', '\n'),
    gap: fc.constantFrom('', ' ', ' \t'),
    recase: casings,
  })
  .map(({ status, session, body, lineEnd, gap, recase }) => {
    const lines = [
      `RTSP/1.0 ${status} Some Words`,
      `${recase('Session')}:${gap}${session}${gap}`,
      `${recase('Content-Length')}:${gap}${Buffer.byteLength(body)}`,
    ]
    const bytes = Buffer.from([...lines, '', body].join(lineEnd))
    return { bytes, read: [[status, [session], body]] }
  })

const noise = fc
  .constantFrom('\r\n', '\0\0', 'A', 'RTS', 'OPTIONS * RTSP/1.0\r\nCSeq: 1\r\n\r\n')
  .map((text) => ({ bytes: Buffer.from(text), read: [] }))

const streams = fc.array(fc.oneof(packets, replies, noise)).map((parts) => ({
  bytes: Buffer.concat(parts.map(({ bytes }) => bytes)),
  read: parts.flatMap(({ read }) => read),
}))

function readAll(pieces: Buffer[]) {
  const found = []
  const read = messageReader({
    packet: (channel, data) => found.push([channel, data.toString('hex')]),
    reply: ({ status, headers, body }) => found.push([status, headers('session'), body]),
  })
  for (const piece of pieces) read(piece)
  return found
}

test('replies and packets are read through noise, however the socket cuts them', () => {
  holds(
    fc.property(streams, cutters, ({ bytes, read }, cut) => {
      expect(readAll(cut(bytes))).toEqual(read)
    })
  )
})

test('a damaged stream reads the same whole as in pieces, or is a fault of the source', () => {
  holds(
    fc.property(damaged(streams.map(({ bytes }) => bytes)), cutters, (bytes, cut) => {
      const whole = outcomeOf(() => readAll([bytes]))
      expect(outcomeOf(() => readAll(cut(bytes)))).toEqual(whole)
      if (whole.error) expect(whole.error).toBeInstanceOf(SourceError)
    })
  )
})

test('a stray letter hides no packet, and lines may end without a carriage return', () => {
  expect(readAll([Buffer.from('A$\0\0\x01zRTSP/1.0 200 OK\nSession: 7\n\n')])).toEqual([
    [0, '7a'],
    [200, ['7'], ''],
  ])
})

test.each([
  ['a web server', 'HTTP/1.1 400 Bad Request\r\n\r\n', 'that port is not for RTSP'],
  ['a body of 4 GB', 'RTSP/1.0 200 OK\r\nContent-Length: 4000000000\r\n\r\n', 'it is not RTSP'],
  ['a head without end', 'RTSP/'.padEnd(64_000, 'a'), 'it is not RTSP'],
])('%s is refused at once', (_, text, cause) => {
  expect(() => readAll([Buffer.from(text)])).toThrow(cause)
})
