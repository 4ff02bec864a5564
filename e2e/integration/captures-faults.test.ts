import { appendFileSync, cpSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { holds } from '@test/properties'
import fc from 'fast-check'
import { beforeAll, describe, expect, it, vi } from 'vitest'
import { INDEX_SPACE } from '@/lib/gallery/mp4'
import { makeFootage, picturesIn, range } from './captures-support/footage'
import { DEVICE } from './captures-support/phone'
import { renderer } from './captures-support/still'
import { scratch, World } from './captures-support/world'

vi.mock('../../camera/src/media/still', () => import('./captures-support/still'))

const WEEK_MS = 7 * 24 * 3_600_000

let footage
beforeAll(async () => void (footage = await makeFootage(scratch, 52)))

/** A recording of which the phone has stored more than 8 s. */
async function underWay(limits = {}) {
  const world = await World.start(footage, limits)
  world.record()
  await world.play(5)
  await world.until(() => world.phone.items[0].durationSec > 8)
  return { world, phone: world.phone, item: world.phone.items[0] }
}

async function expectWhole(world: World, lastPicture: number) {
  expect(world.phone.items).toMatchObject([{ state: 'complete' }])
  const clip = await world.inspect()
  expect(await picturesIn(clip.file, footage)).toEqual(range(40, lastPicture))
  expect(clip.seconds).toBeCloseTo((lastPicture - 40) / 10, 2)
}

async function expectPlaysFromStart(world: World, atLeastSec: number) {
  const pictures = await picturesIn((await world.inspect()).file, footage)
  expect(pictures.length).toBeGreaterThanOrEqual(atLeastSec * 10)
  expect(pictures).toEqual(range(40, 40 + pictures.length))
}

describe('the link', () => {
  it('drops for 30 s and leaves no gap', async () => {
    const { world, phone } = await underWay()
    phone.line.drop()
    await world.play(30)
    world.connect()
    await world.play(2)
    world.stop()
    await world.finish()
    await expectWhole(world, 460)
    expect(phone.notices).toEqual([])
  })

  it('throws at every send for a while, and the capture goes on afterwards', async () => {
    const { world, phone } = await underWay()
    const send = vi.spyOn(phone.line, 'send').mockImplementation(() => {
      throw new Error('The send queue is full')
    })
    world.connect()
    world.stop()
    await world.play(3)
    send.mockRestore()
    await world.finish()
    await expectWhole(world, 140)
    expect(phone.notices).toEqual([])
  })

  it('is down at Stop, and the clip still ends there', async () => {
    const { world, phone, item } = await underWay()
    phone.line.drop()
    await world.play(3)
    world.stop()
    await world.play(10)
    expect(item.state).toBe('on_camera')
    expect(phone.state.transfers[item.id]).toMatchObject({ waitingFor: 'camera', progress: null })
    expect(phone.app.countOnCamera(DEVICE.id)).toBe(1)
    phone.kill()
    await world.play(80)
    phone.launch()
    world.connect()
    await world.finish()
    await expectWhole(world, 170)
    expect(phone.notices).toEqual([])
    expect(phone.app.countOnCamera()).toBe(0)
  })

  it('ends with the removal of the device, and what has arrived is kept', async () => {
    const { world, phone } = await underWay()
    phone.line.drop()
    phone.app.endForDevice(DEVICE.id)
    await world.playUntil(() => phone.isIdle)
    expect(phone.app.countOnCamera()).toBe(0)
    expect(phone.notices).toEqual(['removed'])
    await expectPlaysFromStart(world, 8)
  })

  it('is down from the tap until after Stop', async () => {
    const world = await World.start(footage)
    world.phone.line.drop()
    world.record()
    await world.play(3)
    world.stop()
    await world.play(5)
    world.connect()
    await world.finish()
    await expectWhole(world, 120)
  })

  it('is slow: a snapshot overtakes the clip, which shows progress', async () => {
    const world = await World.start(footage)
    const { phone } = world
    phone.line.allowance = 0
    world.record()
    await world.play(20)
    world.stop()
    phone.app.takeSnapshot(DEVICE, world.moment)
    await world.playUntil(() => world.onCamera.filter((name) => name.endsWith('.end')).length === 2)
    const [clip, snapshot] = phone.items
    phone.line.allowance = 8
    await world.playUntil(() => phone.state.transfers[clip.id].progress > 0)
    expect(snapshot.state).toBe('complete')
    expect(phone.state.transfers[clip.id].progress).toBeLessThan(0.5)
    phone.line.allowance = Infinity
    await world.finish()
    expect((await world.inspect()).seconds).toBe(25)
  })

  it('is mobile data, and the clip is left for Wi-Fi', async () => {
    const { world, phone, item } = await underWay()
    phone.mobileData = true
    phone.app.setWifiOnly(item.id, true)
    await world.play(1)
    const before = phone.line.chunkBytes
    await world.play(20)
    world.stop()
    await world.playUntil(() => phone.line.holds === 0)
    await world.play(70)
    expect(phone.line.chunkBytes - before).toBeLessThan(20_000)
    expect(phone.state.transfers[item.id].waitingFor).toBe('wifi')
    expect(item.state).toBe('on_camera')
    phone.mobileData = false
    await world.finish()
    await expectWhole(world, 350)
  })
})

describe('the app', () => {
  it('is put to sleep in the background, and the camera records on', async () => {
    const world = await World.start(footage, { camera: { abandonedAfterMs: 10_000 } })
    const { phone } = world
    world.record()
    await world.play(2)
    phone.inBackground = true
    phone.app.conditionsChanged()
    await new Promise(setImmediate)
    phone.line.drop()
    await world.play(30)
    phone.inBackground = false
    world.connect()
    await world.play(2)
    world.stop()
    await world.finish()
    await expectWhole(world, 430)
    expect(phone.notices).toEqual([])
  })

  it('is killed, and the camera ends the clip after its time without the phone', async () => {
    const { world, phone } = await underWay({ abandonedAfterMs: 10_000 })
    phone.kill()
    await world.play(30)
    phone.launch()
    world.connect()
    await world.finish()
    await expectPlaysFromStart(world, 19)
    expect(phone.items[0].durationSec).toBeLessThan(21)
    expect(phone.items[0].state).toBe('complete')
    expect(phone.notices).toEqual(['abandoned'])
  })

  it.each([
    ['its tight copy', /tight$/],
    ['that copy back', /mp4$/],
  ])('is killed while it writes %s, and the clip plays with no camera', async (_, fatalName) => {
    const { world, phone, item } = await underWay()
    let killed = false
    phone.files.failsWrite = (name) => {
      if (killed || !phone.files.contents.has(`${item.id}.tight`) || !fatalName.test(name))
        return false
      phone.kill()
      return (killed = true)
    }
    world.stop()
    await world.playUntil(() => killed)
    phone.launch()
    await world.playUntil(() => item.state === 'complete' || item.state === 'cut_short')
    await expectPlaysFromStart(world, 10)
    world.connect()
    await world.finish()
    await expectWhole(world, 140)
  })

  it.each([
    ['the loose file', /mp4$/],
    ['the side log', /log$/],
    ['the tight copy', /tight$/],
  ])('is killed once it has removed %s, and finishes with no camera', async (_, fatalName) => {
    const { world, phone, item } = await underWay()
    let killed = false
    phone.files.remove = async (name) => {
      if (!phone.files.contents.delete(name) || killed || !fatalName.test(name)) return
      killed = true
      phone.kill()
    }
    world.stop()
    await world.playUntil(() => killed)
    phone.launch()
    await world.playUntil(() => item.state === 'complete')
    await expectWhole(world, 140)
    world.connect()
    await world.finish()
  })

  it('is opened in a second tab, which leaves the recording alone', async () => {
    const { world, phone } = await underWay()
    const firstTab = phone.app
    phone.launch()
    await world.play(10)
    firstTab.stopRecording(DEVICE.id)
    await world.finish()
    await expectWhole(world, 240)
  })

  it('has its item deleted in another tab, and the camera drops it', async () => {
    const { world, phone, item } = await underWay()
    phone.library.delete(item.id)
    phone.app.galleryChanged()
    expect(phone.state).toEqual({ recordings: {}, transfers: {} })
    await world.finish()
  })

  it('finds that another tab has taken over, and touches the capture no more', async () => {
    const { world, phone, item } = await underWay()
    const [[key, text]] = phone.stored
    const takenOver = JSON.stringify({ ...JSON.parse(text), runner: 'another tab' })
    phone.stored.set(key, takenOver)
    world.stop()
    await world.play(2)
    expect([phone.stored.get(key), item.state, phone.line.holds]).toEqual([
      takenOver,
      'recording',
      0,
    ])
  })

  it('deletes an item whose capture another tab has just taken over', async () => {
    const { phone, item } = await underWay()
    const [[key, text]] = phone.stored
    phone.stored.set(key, JSON.stringify({ ...JSON.parse(text), runner: 'another tab' }))
    await phone.app.discard(item.id)
    expect(phone.items).toEqual([])
  })

  it('signs out, and finishes the clip only for the same account', async () => {
    const { world, phone, item } = await underWay()
    await phone.app.setOwner('other')
    await world.play(10)
    expect(phone.state).toEqual({ recordings: {}, transfers: {} })
    expect([item.state, phone.line.holds, phone.app.countOnCamera()]).toEqual(['on_camera', 0, 0])
    await phone.app.setOwner('owner')
    await world.finish()
    await expectWhole(world, 140)
  })

  it('deletes an unfinished clip, and the camera drops it on its return', async () => {
    const { world, phone, item } = await underWay()
    phone.line.drop()
    await phone.app.discard(item.id)
    expect([phone.items, await phone.files.list()]).toEqual([[], []])
    expect(phone.state.recordings).toEqual({})
    world.connect()
    await world.finish()
  })
})

describe('the camera', () => {
  it('is dead at the tap: nothing is claimed, and the items stay to say how it ended', async () => {
    const world = await World.start(footage)
    const { phone } = world
    phone.line.drop()
    world.record()
    phone.app.takeSnapshot(DEVICE, world.moment)
    expect(phone.state.recordings[DEVICE.id].confirmed).toBe(false)
    world.gives = { video: false, audio: false }
    world.channel.original.clear()
    await world.play(62)
    expect(phone.items).toMatchObject([{ state: 'asked' }, { state: 'asked' }])
    expect(phone.app.countOnCamera()).toBe(0)
    expect(phone.notices.splice(0)).toEqual(['unconfirmed', 'unconfirmed'])
    world.connect()
    await world.finish()
    expect(phone.items).toMatchObject([{ state: 'failed' }, { state: 'failed' }])
    expect(phone.notices).toEqual(['too_late', 'too_late'])
    expect(await phone.files.list()).toEqual([])
  })

  it('is torn off the wall: the clip plays cut short, and is completed if it returns', async () => {
    const { world, phone, item } = await underWay()
    phone.line.drop()
    await world.play(3)
    world.stop()
    await world.playUntil(() => item.state === 'cut_short')
    await expectPlaysFromStart(world, 8)
    world.connect()
    await world.finish()
    await expectWhole(world, 170)
  })

  it('never returns, and the phone stops waiting after a week', async () => {
    const { world, phone, item } = await underWay()
    phone.line.drop()
    await world.play(62)
    expect([phone.notices, phone.state.recordings]).toEqual([['abandoned'], {}])
    vi.setSystemTime(Date.now() + WEEK_MS + 600_000)
    await world.playUntil(() => phone.isIdle)
    expect([item.state, phone.line.holds]).toEqual(['cut_short', 0])
    await expectPlaysFromStart(world, 8)
  })

  it('loses power, and gives what its disk holds when it starts again', async () => {
    const { world, phone, item } = await underWay()
    phone.line.drop()
    const atPowerCut = join(scratch, item.id)
    cpSync(world.dir, atPowerCut, { recursive: true })
    appendFileSync(join(atPowerCut, `${item.id}.recording`), Buffer.alloc(4096))
    await world.service.close()
    rmSync(world.dir, { recursive: true })
    cpSync(atPowerCut, world.dir, { recursive: true })
    await world.startCamera()
    await world.finish()
    expect([item.state, phone.notices]).toEqual(['cut_short', ['interrupted']])
    await expectPlaysFromStart(world, 8)
  })

  it('is slow to make the poster, which does not hold up the clip and is not lost', async () => {
    let release
    renderer.ready = new Promise((resolve) => (release = resolve))
    const { world, phone, item } = await underWay()
    phone.line.drop()
    world.stop()
    await world.play(3)
    world.connect()
    await world.play(3)
    await world.playUntil(() => item.state === 'complete')
    expect(item.hasPoster).toBeFalsy()
    release()
    await world.finish()
    await expectWhole(world, 140)
    expect(item.hasPoster).toBe(true)
  })

  it('has a full store: it says so, and nothing is left in the gallery', async () => {
    const world = await World.start(footage, { storeBytes: 0 })
    world.record()
    await world.finish()
    expect([world.phone.items, world.phone.notices]).toEqual([[], ['no_room']])
  })
})

describe("the phone's storage", () => {
  it('runs low: the clip ends, says why, and is finished with no room for a copy', async () => {
    const { world, phone, item } = await underWay({ reservedBytes: 0 })
    await world.play(20)
    await world.until(() => item.durationSec > 27)
    phone.files.capacity = phone.files.used + (item.bytes - INDEX_SPACE) / 2
    await world.finish()
    expect([phone.items[0].state, phone.notices]).toEqual(['complete', ['low_storage']])
    expect(phone.items[0].bytes - INDEX_SPACE).toBeGreaterThan(await phone.files.freeBytes())
    await expectPlaysFromStart(world, 10)
  })

  it('has no room for the job: Stop still counts, and the clip is finished later', async () => {
    const { world, phone } = await underWay()
    const full = vi.spyOn(phone.stored, 'set').mockImplementation(() => {
      throw new Error('No space left')
    })
    world.stop()
    await world.playUntil(() => phone.notices.includes('write_failed'))
    expect(world.onCamera).not.toEqual([])
    full.mockRestore()
    await world.finish()
    await expectWhole(world, 140)
  })

  it('fails every write: what was written plays, and the rest comes later', async () => {
    const { world, phone, item } = await underWay()
    phone.files.failsWrite = () => true
    await world.playUntil(() => item.state === 'cut_short')
    await world.play(12)
    expect([phone.notices, phone.state.recordings]).toEqual([['write_failed'], {}])
    await expectPlaysFromStart(world, 8)
    phone.files.failsWrite = () => false
    await world.finish()
    expect(item.state).toBe('complete')
    await expectPlaysFromStart(world, 10)
  })
})

it('gives the same clip through any series of drops, kills and failed writes', async () => {
  const fault = fc.record({
    kind: fc.constantFrom('drop', 'kill', 'fail'),
    writes: fc.integer({ min: 1, max: 12 }),
  })
  const fetchThrough = async (faults) => {
    const world = await World.start(footage, { windowBytes: 40_000, retryMs: 100, leaseMs: 1500 })
    const { phone } = world
    phone.line.allowance = 0
    world.record()
    await world.play(3)
    world.stop()
    await world.play(1)
    phone.line.allowance = Infinity
    let writes = 0
    phone.files.failsWrite = () => {
      if (faults.length === 0 || ++writes < faults[0].writes) return false
      const { kind } = faults.shift()
      writes = 0
      if (kind === 'kill') phone.kill()
      if (kind === 'kill') phone.launch()
      if (kind !== 'fail') world.connect()
      return kind !== 'drop'
    }
    await world.finish()
    expect(phone.items).toMatchObject([{ state: 'complete', durationSec: 8 }])
    const clip = await world.inspect()
    await world.end()
    return [await picturesIn(clip.file, footage), clip.audio.duration]
  }
  const expected = await fetchThrough([])
  expect(expected[0]).toEqual(range(40, 120))
  const sameClip = fc.asyncProperty(
    fc.array(fault, { minLength: 6, maxLength: 12 }),
    async (faults) => {
      expect(await fetchThrough([...faults])).toEqual(expected)
    }
  )
  await holds(sameClip, 6, { endOnFailure: true })
})
