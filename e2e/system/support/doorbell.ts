import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { isDeepStrictEqual } from 'node:util'
import { openClip, RING_DURATION_MS } from '@homecam/protocol'
import { expect } from 'vitest'
import { pressButton } from '../../../camera/src/events/button-socket'
import { recordsOf } from '../../../camera/test/card/support'
import { makeClip } from '../../../camera/test/support/clips'
import { unseal } from '../../../server/src/base/crypto'
import { download } from '../../../server/test/support/clips'
import { callerOf } from '../../../server/test/support/stage'
import { databaseIn } from '../../../server/test/support/storage'
import { bareViewers } from '../../bench/support/bare-viewer'
import { startCamera } from '../../support/homecam'
import { HOME_ADDRESS } from '../../support/network/hosts'
import { expectToPlay, reelsIn } from './reels'

/** The camera's clock is the wall clock at its start plus a steady one. */
const CLOCK_SLACK_MS = 250

/** A doorbell with a card and a small source. Each start waits until it can be rung. */
export async function startDoorbell(rig, account, launch = {}) {
  const source = await makeClip({ size: '160x120', options: '-an' })
  const env = { HOMECAM_BIND_ADDRESS: HOME_ADDRESS }
  const camera = await startCamera(rig, account, {
    type: 'doorbell',
    card: true,
    source,
    env,
    ...launch,
  })
  camera.options.onStart = () => camera.waitForStdout(/is running/)
  return camera
}

/** Resolves once the live picture has come. The camera must have reached the server. */
export async function watch(account) {
  const viewers = await bareViewers(account)
  const viewer = await viewers.connect()
  await expect.poll(() => viewer.files.isOpen()).toBe(true)
  return {
    files: viewer.files,
    close() {
      viewer.close()
      viewers.close()
    },
  }
}

/** What a doorbell has acknowledged or begun. `data` is its folder, as this process reaches it. */
export class DoorbellLedger {
  readonly clips = new Map<string, Buffer>()
  private rings: { from: number; to: number; sentBy?: number }[] = []

  constructor(private data: string) {}

  async ring() {
    const from = Date.now() - CLOCK_SLACK_MS
    await pressButton(this.data)
    this.rings.push({ from, to: Date.now() + CLOCK_SLACK_MS })
  }

  /** Notes the clips that wait or grow. Tells whether one of them is new. */
  noteClips() {
    const known = this.clips.size
    for (const [name, reel] of reelsIn(join(this.data, 'cloud'), '.recording')) {
      this.clips.set(/\+([^+]+)\.recording$/.exec(name)[1], reel)
    }
    return this.clips.size > known
  }

  /** Call it whenever the server is up, so that it is known how long each ring can have waited. */
  noteRings() {
    if (readdirSync(join(this.data, 'events')).length > 0) return false
    for (const ring of this.rings) ring.sentBy ??= Date.now()
    return true
  }

  async expectAllArrived(server, account) {
    await expect.poll(() => this.noteRings()).toBe(true)
    const queued = () => readdirSync(join(this.data, 'cloud'))
    await expect.poll(queued, { timeout: 120_000 }).toEqual([])
    const db = await databaseIn(server.data)
    await this.expectAlerts(db)
    await this.expectClips(db, callerOf(server), account.session)
  }

  /** Each press is noted with its alert, but for a late one near another, which shares that one's. */
  private async expectAlerts(db) {
    const presses = await db
      .selectFrom('alertedEvents')
      .innerJoin('alerts', 'alerts.id', 'alertId')
      .select('alertedEvents.occurredAt')
      .orderBy('alertedEvents.occurredAt')
      .execute()
    const times = presses.map(({ occurredAt }) => Date.parse(occurredAt))
    const unclaimed = [...times]
    const lost = this.rings.filter(({ from, to, sentBy }) => {
      const own = unclaimed.findIndex((at) => at >= from && at <= to)
      if (own !== -1) {
        unclaimed.splice(own, 1)
        return false
      }
      const hasNeighbour = times.some(
        (at) => at > from - RING_DURATION_MS && at < to + RING_DURATION_MS
      )
      return !(sentBy - from > RING_DURATION_MS && hasNeighbour)
    })
    expect(lost).toEqual([])
  }

  private async expectClips(db, stage, owner) {
    const rows = await db.selectFrom('clips').select(['id', 'uploadId']).execute()
    const reels = []
    for (const [uploadId, begun] of this.clips) {
      const copies = rows.filter((row) => row.uploadId === uploadId)
      expect(copies, uploadId).toHaveLength(1)
      const { key, body } = await download(stage, owner, copies[0].id)
      const decrypt = (nonce, chunk) =>
        unseal(Buffer.from(key, 'base64'), Buffer.concat([nonce, chunk]))
      const reel = await buffer(openClip([body], decrypt))
      const written = recordsOf(begun)
      expect(isDeepStrictEqual(recordsOf(reel).slice(0, written.length), written), uploadId).toBe(
        true
      )
      reels.push(reel)
    }
    await expectToPlay(reels)
  }
}
