import { randomUUID } from 'node:crypto'
import { CHUNK_DATA_BYTES, Emitter, FILES_CHANNEL } from '@homecam/protocol'
import rtc from 'node-datachannel'
import { expect, onTestFinished, test } from 'vitest'
import { RemoteCard } from '@/lib/playback/remote-card'
import { Card } from '../../camera/src/card/card'
import { serveCard } from '../../camera/src/card/service'
import { PacedFileLink } from '../../camera/src/live/paced-file-link'
import { Peer } from '../../camera/src/live/peer'
import { asStored, recordsOf, slotAt } from '../../camera/test/card/support'
import { log, newFolder } from '../../camera/test/device/support'
import { steppedChannel } from './playback-support/stepped-channel'

/** In bytes a picture. The link can then drop in the middle of a piece. */
const SEVERAL_CHUNKS_A_PIECE = Math.ceil(CHUNK_DATA_BYTES / 4)
const bindAddress = '127.0.0.1'
const { signal } = new AbortController()

test("a channel's frames reach the app from the card, across a new connection", async () => {
  const { channel, now, play } = steppedChannel(SEVERAL_CHUNKS_A_PIECE)
  const filmed = []
  channel.original.arrivals.on((frame) => filmed.push(frame))
  const limits = { segmentMs: 1500, pieceMs: 500, minFreeBytes: 0, tickMs: 5 }
  const dir = newFolder()
  const card = await Card.open({
    slot: await slotAt(dir),
    ownerId: 'owner',
    channels: [channel],
    log,
    now,
    limits,
  })
  onTestFinished(() => card.close())
  const line = lineTo(card)
  const remote = new RemoteCard({ status: 'online', cardState: 'ok' }, line, randomUUID)

  const list = () => remote.spans(0, { start: 0, end: Date.now() + 60_000 }, signal)
  play(5)
  await expect.poll(async () => (await list())[0]?.end).toBeGreaterThan(now() - 1000)
  expect(await list()).toHaveLength(1)
  const [{ start }] = await list()
  const stopDropping = line.messages.on((message) => {
    if (typeof message === 'string') return
    stopDropping()
    line.reconnect()
  })

  const records = []
  let at = start
  for (let count = 0; count < 3; count++) {
    const piece = await remote.piece(0, at, signal)
    expect(piece.start).toBe(at)
    for await (const bytes of piece.reel) records.push(...recordsOf(bytes))
    at = piece.end
  }
  const pictures = records.filter(({ kind }) => /frame/.test(kind))
  const describe = ({ at, data }) => [Math.round(at), Buffer.from(data).toString('base64')]
  expect(pictures.map(describe)).toEqual(filmed.slice(0, 30).map(asStored).map(describe))
  expect(records.some(({ kind }) => kind === 'audio')).toBe(true)
  expect(line.connections).toBe(2)

  const seek = new AbortController()
  const abandoned = remote.piece(0, start, seek.signal)
  seek.abort()
  await expect(abandoned).rejects.toThrow('Cancelled')

  await remote.format()
  expect(await remote.spans(0, { start: 0, end: at }, signal)).toEqual([])
  await expect(remote.piece(1, start, signal)).rejects.toMatchObject({ problem: 'gone' })
})

/** The app's end of a real data channel, with the camera's own code at the other. */
function lineTo(card: Card) {
  let phone, camera, files
  const hangUp = () => [files, phone, camera].forEach((part) => part?.close())
  onTestFinished(hangUp)
  const line: any = {
    connections: 0,
    opened: new Emitter(),
    messages: new Emitter(),
    hold: () => () => {},
    send: (text) => files.isOpen() && files.sendMessage(text),
    reconnect() {
      hangUp()
      line.connections++
      const caller = (phone = new rtc.PeerConnection('phone', { iceServers: [], bindAddress }))
      const peer = (camera = new Peer({ iceServers: [], bindAddress, signal: () => {} }))
      const channel = peer.addChannel(FILES_CHANNEL)
      const link = new PacedFileLink('session', channel, () => 2_000_000)
      channel.onMessage((text) => link.messages.emit(String(text)))
      peer.closed.on(() => link.closed.emit())
      serveCard({ card, link, mustGiveWay: () => false, log })
      caller.onGatheringStateChange((state) => {
        if (state !== 'complete') return
        caller.setRemoteDescription(peer.answer(caller.localDescription().sdp), 'answer')
      })
      const own = (files = caller.createDataChannel('files', { negotiated: true, id: 1 }))
      own.onOpen(() => line.opened.emit())
      own.onClosed(() => {})
      own.onMessage((message) => own === files && line.messages.emit(message))
    },
  }
  line.reconnect()
  return line
}
