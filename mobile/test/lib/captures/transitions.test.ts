import fc from 'fast-check'
import {
  isReceiving,
  itemStateOf,
  newCapture,
  stopAtOf,
  type Capture,
} from '@/lib/captures/capture'
import { TRANSFER_LIMITS as limits } from '@/lib/captures/environment'
import { captureOf, JobStore } from '@/lib/captures/job'
import { deadlinesOf, transition, type CaptureEvent, type Effect } from '@/lib/captures/transitions'
import type { LocalMedia } from '@/lib/gallery/media'
import { storage } from '@/lib/platform/storage'

const ID = '0a1b2c3d-0000-4000-8000-123456789abc'
const AT = 5_000_000
const RUNNING = { type: 'status', id: ID, bytes: 100, startAt: AT - 5000, end: null } as const

/** A capture that was tapped at time zero, with all the effects that it has had. */
class Run {
  capture: Capture
  effects: Effect[] = []
  when = { now: 0, awake: 0, mobileData: false, inBackground: false, limits }

  constructor(kind: 'recording' | 'snapshot' = 'recording') {
    const device = { deviceId: 'porch', deviceName: 'Porch', channel: 0, namesChannel: false }
    const tap = { id: ID, kind, ownerId: 'owner', ...device, at: AT, tappedAt: 0 }
    this.capture = newCapture(tap, { runner: 'this', touchedAt: 0 })
  }

  get notices() {
    return this.effects.flatMap((effect) => (effect.type === 'notify' ? effect.notice : []))
  }

  get deadlines() {
    return deadlinesOf(this.capture, this.when)
  }

  get due() {
    return this.deadlines.find(({ inMs }) => inMs <= 0)?.event
  }

  send(event: CaptureEvent) {
    const [next, ...effects] = transition(this.capture, event, this.when)
    this.capture = next
    this.effects.push(...effects)
    return effects
  }

  /** Fails if a deadline stays due after its event, which would spin the app. */
  wait(ms: number, awakeMs = ms) {
    this.when.now += ms
    this.when.awake += awakeMs
    for (let left = 5; left > 0 && this.due; left--) this.send(this.due)
    expect(this.due).toBeUndefined()
  }
}

function confirmed() {
  const run = new Run()
  run.send(RUNNING)
  return run
}

test('a recording goes from the tap to its release', () => {
  const run = new Run()
  const ending = { state: 'complete', next: null } as const
  const path: [CaptureEvent, string, string?][] = [
    [{ type: 'start' }, 'recording', 'asked'],
    [RUNNING, 'recording', 'recording'],
    [{ type: 'stop' }, 'fetching', 'on_camera'],
    [{ type: 'file', file: { step: 'partial' } }, 'fetching', 'cut_short'],
    [{ type: 'file', file: { step: 'tightening', ...ending } }, 'fetching', 'on_camera'],
    [{ type: 'file', file: { step: 'whole', ...ending } }, 'fetching', 'complete'],
    [{ type: 'finished', outcome: 'complete', reachedStop: true }, 'releasing'],
    [{ type: 'released' }, 'released'],
  ]
  for (const [event, stage, item] of path) {
    run.send(event)
    expect([run.capture.stage, itemStateOf(run.capture)?.state]).toEqual([stage, item])
  }
  expect(run.notices).toEqual([])
})

test("the app's sleep does not count as the camera's silence", () => {
  const run = confirmed()
  run.wait(2 * limits.abandonedAfterMs, 3000)
  expect(run.capture.stage).toBe('recording')
  run.wait(limits.abandonedAfterMs)
  expect([run.capture.stage, run.notices]).toEqual(['fetching', ['abandoned']])
  expect(run.effects).toContainEqual({ type: 'show_partial' })
})

test('a recording that slept past its cap ends, though the camera has not said so', () => {
  const run = confirmed()
  run.wait(limits.capMs, 3000)
  expect(itemStateOf(run.capture)).toEqual({ state: 'on_camera', stoppedBy: 'cap' })
})

test('one that is left for Wi-Fi is never given up', () => {
  const run = confirmed()
  run.when.mobileData = true
  run.send({ type: 'wifi_only', wifiOnly: true })
  run.send({ type: 'stop' })
  run.send({ ...RUNNING, end: 'done' })
  for (let day = 0; day < 10; day++) run.wait(86_400_000, 30_000)
  expect(run.capture).toMatchObject({ stage: 'fetching', contact: { camera: 'expected' } })
})

test('failed writes are tried again ever more seldom, and soon once a full disk has room', () => {
  const run = confirmed()
  const retryAfter = (event: CaptureEvent) => {
    run.send(event)
    return run.deadlines.find(({ event }) => event.type === 'retry')!.inMs / limits.retryMs
  }
  const waits = Array.from({ length: 8 }, () => retryAfter({ type: 'write_failed' }))
  expect(waits).toEqual([1, 2, 4, 8, 16, 32, 64, 64])
  expect(retryAfter({ type: 'space', freeBytes: 0 })).toBe(1)
})

test('a device that is removed while writes fail ends its capture at the next try', () => {
  const run = confirmed()
  run.send({ type: 'write_failed' })
  run.send({ type: 'device_removed' })
  expect(run.send({ type: 'retry' })).toEqual([
    { type: 'start_download' },
    { type: 'cut_download' },
  ])
  run.send({ type: 'finished', outcome: 'cut_short', reachedStop: false })
  expect([run.capture.stage, run.notices.at(-1)]).toEqual(['released', 'removed'])
})

describe('through any series of events', () => {
  const next = { offset: 50, capturedAt: 9 }
  const common: CaptureEvent[] = [
    RUNNING,
    ...(['done', 'cap', 'interrupted'] as const).map((end) => ({ ...RUNNING, end })),
    ...(['chunk', 'stop', 'write_failed', 'released'] as const).map((type) => ({ type })),
    ...[true, false].map((wifiOnly) => ({ type: 'wifi_only' as const, wifiOnly })),
    ...[0, limits.reservedBytes].map((freeBytes) => ({ type: 'space' as const, freeBytes })),
    { type: 'refused', reason: 'gone' },
    { type: 'file', file: { step: 'partial' } },
    { type: 'file', file: { step: 'tightening', capturedAt: 1, state: 'cut_short', next: null } },
    { type: 'file', file: { step: 'whole', state: 'complete', next } },
    { type: 'next_part' },
  ]
  const rare: CaptureEvent[] = [
    ...(['discard', 'hand_over', 'device_removed'] as const).map((type) => ({ type })),
    { type: 'finished', outcome: 'complete', reachedStop: true },
    { type: 'finished', outcome: 'cut_short', reachedStop: false },
    { type: 'finished', outcome: 'empty', reachedStop: false },
  ]
  const steps = fc.record({
    event: fc.oneof({ arbitrary: fc.constantFrom(...common), weight: 8 }, fc.constantFrom(...rare)),
    afterMs: fc.constantFrom(0, 300, 5000, limits.abandonedAfterMs, limits.lifetimeMs),
    mobileData: fc.boolean(),
  })

  type Seen = { before: Capture; event: CaptureEvent; after: Capture; effects: Effect[] }

  function always(isRight: (seen: Seen) => boolean | void) {
    class CheckedRun extends Run {
      override send(event: CaptureEvent) {
        const before = this.capture
        const effects = super.send(event)
        const seen = { before, event, after: this.capture, effects }
        if (isRight(seen) === false) throw new Error(JSON.stringify(seen))
        return effects
      }
    }
    const kinds = fc.constantFrom('recording' as const, 'snapshot' as const)
    const property = fc.property(
      kinds,
      fc.array(steps, { maxLength: 25, size: 'max' }),
      (kind, series) => {
        const run = new CheckedRun(kind)
        for (const { event, afterMs, mobileData } of series) {
          run.wait(afterMs)
          run.when.mobileData = mobileData
          run.send(event)
        }
      }
    )
    fc.assert(property, { seed: 1, numRuns: 150 })
  }

  test('the stage never goes back', () => {
    const rank = ({ stage }: Capture) =>
      ['recording', 'fetching', 'releasing', 'released'].indexOf(stage)
    always(({ before, after }) => rank(after) >= rank(before))
  })

  test('Stop never moves', () => {
    always(
      ({ before, after }) => before.stage !== after.stage || stopAtOf(before) === stopAtOf(after)
    )
  })

  test('the camera keeps its copy until the download is over or the user deletes it', () => {
    always(({ before, event, after, effects }) => {
      if (!isReceiving(before) || event.type === 'finished' || event.type === 'discard') return true
      const releases = effects.some((it) => it.type === 'send' && it.message.type === 'release')
      return isReceiving(after) && !releases
    })
  })

  test('the phone deletes only what the user deleted, or what holds nothing', () => {
    always(({ event, effects }) => {
      if (!effects.some(({ type }) => type.startsWith('remove_'))) return true
      return event.type === 'discard' || (event.type === 'finished' && event.outcome === 'empty')
    })
  })

  test("only the camera's status confirms it", () => {
    always(
      ({ before, event, after }) => event.type === 'status' || after.accepted === before.accepted
    )
  })

  test('the next run of the app finds it where it was', () => {
    const jobs = new JobStore(storage)
    const lasting = (capture: Capture) => {
      const { tap, stage, accepted, wifiOnly, part, file, lease } = capture
      return [
        tap,
        stage,
        accepted,
        wifiOnly,
        part,
        file,
        lease,
        stopAtOf(capture),
        itemStateOf(capture),
      ]
    }
    always(({ after }) => {
      if (!isReceiving(after)) return
      jobs.save(after)
      const restored = captureOf(jobs.find(ID)!, itemStateOf(after) as LocalMedia)
      expect(lasting(restored)).toEqual(lasting(after))
    })
  })
})
