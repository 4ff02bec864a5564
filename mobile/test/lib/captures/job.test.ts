import { itemStateOf } from '@/lib/captures/capture'
import { captureOf, JobStore } from '@/lib/captures/job'
import type { LocalMedia } from '@/lib/gallery/media'
import { storage } from '@/lib/platform/storage'

const ID = '802f3083-9b8e-8f26-732f-4dec550dba76'
/** As 0.1.0 and 0.2.0 stored it. `namesChannel` and `closing.capturedAt` came later. */
const RELEASED = {
  id: ID,
  kind: 'recording',
  channel: 0,
  at: 1799231765942.1592,
  stopAt: null,
  accepted: true,
  ownerId: 'owner',
  deviceId: 'door',
  deviceName: 'Front door',
  tappedAt: 1799231766066,
  stage: 'recording',
  wifiOnly: false,
  part: 1,
  partOffset: 0,
  closing: null,
  runner: 'last',
  touchedAt: 1799231770094,
}
const STOPPED = { stage: 'fetching', stopAt: 1799231769000 }
const closing = (fields: object) => ({
  closing: { state: 'complete', tightened: false, next: null, ...fields },
})

test.each([
  ['not confirmed', { accepted: false }, 'asked', 'writing'],
  ['recording', {}, 'recording', 'writing'],
  ['in its second clip', { part: 2, partOffset: 900, namesChannel: true }, 'recording', 'writing'],
  ['between two clips', closing({ next: { offset: 900, capturedAt: 7 } }), 'on_camera', 'whole'],
  ['left for Wi-Fi', { ...STOPPED, wifiOnly: true }, 'on_camera', 'writing'],
  ['cut short for now', STOPPED, 'cut_short', 'partial'],
  ['copied back', { ...STOPPED, ...closing({ tightened: true }) }, 'on_camera', 'tightening'],
  ['copied back, dated', closing({ tightened: true, capturedAt: 7 }), 'on_camera', 'tightening'],
  ['put away', { ...STOPPED, ...closing({ state: 'cut_short' }) }, 'cut_short', 'whole'],
])(
  'a stored recording that is %s opens, and is stored the same again',
  (_, fields, state, step) => {
    const { jobs, capture } = open(fields, { kind: 'clip', state })
    expect([capture.file.step, itemStateOf(capture)?.state]).toEqual([step, state])
    jobs.remove(ID)
    jobs.save(capture)
    const stored = JSON.parse(storage.getString(`capture.${ID}`)!)
    expect(stored).toEqual({ namesChannel: false, ...RELEASED, ...fields })
  }
)

test('a snapshot that only its item calls complete stays so', () => {
  const { capture } = open(
    { kind: 'snapshot', stage: 'fetching' },
    { kind: 'snapshot', state: 'complete' }
  )
  expect([capture.file.step, itemStateOf(capture)?.state]).toEqual(['whole', 'complete'])
})

test.each([
  ['was being released', { stage: 'releasing' }, { state: 'failed' }],
  ['has lost its item', {}, undefined],
])('one that %s is released, and leaves the gallery alone', (_, fields, item) => {
  const { capture } = open(fields, item)
  expect([capture.stage, itemStateOf(capture)]).toEqual(['releasing', undefined])
})

function open(fields: object, item: object | undefined) {
  storage.set(`capture.${ID}`, JSON.stringify({ ...RELEASED, ...fields }))
  const jobs = new JobStore(storage)
  return { jobs, capture: captureOf(jobs.find(ID)!, item as LocalMedia) }
}
