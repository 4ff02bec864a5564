import { randomBytes } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import { encodeRecord, joinBytes, sealClip, UserError } from '@homecam/protocol'
import { gcm } from '@noble/ciphers/aes'
import { cutters, damaged, garbled, holds, outcomeOf } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Inspection } from '../../../server/src/clips/inspection'
import { smtpMailer } from '../../../server/src/mail/smtp'
import { upload } from '../../../server/test/support/clips'
import { JPEG, startHousehold } from '../../../server/test/support/stage'

const KEY = randomBytes(32)
const START = Date.parse('2026-05-01T10:00:00Z')

const seal = (reel) => buffer(sealClip([reel], (nonce, bytes) => gcm(KEY, nonce).encrypt(bytes)))
const frameTimes = fc.array(fc.nat(60_000))

function reelOf(times: number[]) {
  const opening = ['clip', 'keyframe'].map((kind) => ({ kind, at: START }))
  const frames = times.map((time) => ({ kind: 'frame', at: START + time }))
  return joinBytes([...opening, ...frames].map(encodeRecord))
}

test('an upload passes unchanged and gives its size and times, however it is cut up', () =>
  holds(
    fc.asyncProperty(frameTimes, cutters, async (times, cut) => {
      const sealed = await seal(reelOf(times))
      const inspection = new Inspection(KEY, Infinity)
      expect(sealed.equals(await buffer(inspection.pass(cut(sealed))))).toBe(true)
      const end = START + Math.max(0, ...times)
      expect(inspection).toMatchObject({ bytes: sealed.length, start: START, end })
    }),
    50
  ))

test('damaged clips, cursors, dates and pictures are taken or refused, and break no list', async () => {
  const { stage, owner, device } = await startHousehold()
  const expectAnswered = ({ status }) => expect([200, 201, 202, 400]).toContain(status)
  const list = (path, query) => stage.as(owner, 'GET', `${path}?${new URLSearchParams(query)}`)
  const clipsPath = `/devices/${device.id}/clips`
  const inputs = fc.record({
    reel: damaged(frameTimes.map(reelOf)),
    place: garbled(`2026-05-01T10:00:00.000Z ${device.id}`),
    date: garbled('2026-03-08', '0000-01-01', '9999-12-31'),
    time: garbled('2026-05-01T10:00:00+02:00', '9999-12-31T23:59:59-05:00'),
    picture: garbled(JPEG.toString('base64')),
  })
  await holds(
    fc.asyncProperty(inputs, async ({ reel, place, date, time, picture }) => {
      await stage.pass(2000)
      const cursor = Buffer.from(place).toString('base64url')
      const clip = { key: KEY.toString('base64'), body: await seal(reel) }
      expectAnswered(await upload(stage, device, clip))
      expectAnswered(await stage.event(device, { thumbnailJpegBase64: picture }))
      for (const query of [{ cursor }, { to: time }]) expectAnswered(await list('/alerts', query))
      for (const query of [{ date }, { to: time }]) expectAnswered(await list(clipsPath, query))
      expect((await list(clipsPath, {})).status).toBe(200)
    }),
    15
  )
})

test('a garbled mail server address is taken, or gets a message without its login', () => {
  holds(
    fc.property(garbled(' SMTPS://Mail.invalid:465', 'smtp://a:secret@mail.invalid'), (url) => {
      const { error } = outcomeOf(() => smtpMailer(url, { mailFrom: 'a@example.com' }))
      if (!error) return
      expect(error).toBeInstanceOf(UserError)
      expect(error.message).not.toContain('secret')
    })
  )
})
