import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import pino from 'pino'
import { afterAll, expect, onTestFinished, vi } from 'vitest'
import { startCaptureService, type CaptureService } from '../../../camera/src/capture/service'
import { Card } from '../../../camera/src/card/card'
import { slotAt } from '../../../camera/test/card/support'
import { WarmBuffer } from '../../../camera/src/media/warm-buffer'
import { probe } from '../../support/ffmpeg'
import type { FakeLine } from './fake-line'
import { decode, type Footage } from './footage'
import { DEVICE, Phone } from './phone'

const STEP_MS = 100
/** How far the clock may run ahead of the disk, however busy the machine is. */
const STEPS_AHEAD = 10
/** The two clocks need not agree. */
const CAMERA_AHEAD_MS = 3_600_000
const SOUND_LAG_MS = 300

export const scratch = mkdtempSync(join(tmpdir(), 'homecam-captures-'))
afterAll(() => rmSync(scratch, { recursive: true }))

/** A real capture service and a real app, on a clock that the test moves. */
export class World {
  readonly dir = mkdtempSync(join(scratch, 'camera-'))
  readonly phone: Phone
  readonly channel = {
    status: { hasSound: true },
    rotation: 0,
    original: new WarmBuffer({ keepMs: 20_000, maxBytes: Infinity }),
    aac: new WarmBuffer({ keepMs: 35_000, maxBytes: Infinity }),
  }
  /** Which streams the source is giving. */
  gives = { video: true, audio: true }
  service: CaptureService
  card?: Card
  private epoch = this.cameraNow()

  private constructor(
    public footage: Footage,
    private limits: object
  ) {
    this.phone = new Phone(limits)
  }

  /** The footage has run for 9 s, so a recording that starts now reaches back to 4 s. */
  static async start(footage: Footage, limits = {}, { sound = true, card = false } = {}) {
    vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'],
    })
    const world = new World(footage, limits)
    onTestFinished(() => world.end())
    world.channel.status.hasSound = world.gives.audio = sound
    if (card) await world.insertCard()
    await world.startCamera()
    await world.play(9)
    return world
  }

  get moment() {
    return { channel: 0, at: this.cameraNow() }
  }

  get onCamera() {
    return readdirSync(this.dir)
  }

  /** Its true time is the phone's. */
  async insertCard() {
    this.card = await Card.open({
      slot: await slotAt(mkdtempSync(join(scratch, 'card-'))),
      ownerId: 'owner',
      channels: [this.channel],
      log: pino({ level: 'silent' }),
      now: () => this.cameraNow(),
      limits: { minFreeBytes: 0 },
    })
    await this.card.setTrueTime(Date.now())
  }

  async startCamera() {
    this.service = await startCaptureService({
      channels: [this.channel],
      readCard: this.card?.pieceByCameraClock.bind(this.card),
      dir: this.dir,
      log: pino({ level: 'silent' }),
      now: () => this.cameraNow(),
      limits: { minFreeBytes: 0, ...this.limits, ...this.limits.camera },
    })
    this.connect()
  }

  connect() {
    this.phone.line.connect(this.service)
  }

  record() {
    this.phone.app.startRecording(DEVICE, this.moment)
  }

  stop() {
    this.phone.app.stopRecording(DEVICE.id)
  }

  async play(seconds: number) {
    for (let step = 0; step < Math.round((seconds * 1000) / STEP_MS); step++) {
      const from = this.cameraNow() - this.epoch
      const { video, audio } = this.footage
      if (this.gives.video) this.feed(this.channel.original, video, from)
      if (this.gives.audio) this.feed(this.channel.aac, audio, from - SOUND_LAG_MS)
      vi.advanceTimersByTime(STEP_MS)
      await (step % STEPS_AHEAD === 0 ? settled(this.phone.line) : new Promise(setImmediate))
      // This waits in line behind the card's writes, which must keep up with the clock.
      await this.card?.setTrueTime(Date.now())
    }
  }

  /** Waits for the disk and the link, while the clock stands still. */
  async until(isDone: () => unknown, between = () => sleep(2)) {
    const deadline = performance.now() + 40_000
    while (!isDone()) {
      if (performance.now() > deadline) throw new Error(`Gave up waiting for ${isDone}`)
      await between()
    }
  }

  playUntil(isDone: () => unknown) {
    return this.until(isDone, () => this.play(0.1))
  }

  /** Runs until the phone has everything and the camera has nothing. */
  async finish() {
    await this.playUntil(() => this.phone.isIdle)
    expect(this.onCamera).toEqual([])
    expect(
      [...this.phone.files.contents.keys()].filter((name) => /log$|tight$/.test(name))
    ).toEqual([])
  }

  /** Writes an item's file to the disk, and checks that it plays. */
  async inspect(item = this.phone.items[0]) {
    return inspect(this.phone.files.bytesOf(item.fileName))
  }

  async end() {
    this.phone.kill()
    await this.service.close()
    await this.card?.close()
    vi.useRealTimers()
  }

  private cameraNow() {
    return Date.now() + CAMERA_AHEAD_MS
  }

  private feed(buffer, frames: Footage['video'], from: number) {
    for (const frame of frames) {
      if (frame.decodeAt < from || frame.decodeAt >= from + STEP_MS) continue
      buffer.push({ ...frame, at: frame.at + this.epoch, decodeAt: frame.decodeAt + this.epoch })
    }
  }
}

/** Resolves when nothing is on its way to the disk or over the link. */
async function settled(line: FakeLine) {
  for (;;) {
    await new Promise(setImmediate)
    const pending = process.getActiveResourcesInfo()
    if (pending.some((name) => /^(FSReq|CloseReq|FileHandle\w+Req)/.test(name))) await sleep(1)
    else if (line.inFlight === 0) return
  }
}

export async function inspect(bytes: Uint8Array) {
  const file = join(mkdtempSync(join(scratch, 'file-')), 'capture')
  writeFileSync(file, bytes)
  const [{ warnings }, facts] = await Promise.all([decode(file), probe(file)])
  expect(warnings).toBe('')
  return { file, bytes: Buffer.from(bytes), ...facts }
}
