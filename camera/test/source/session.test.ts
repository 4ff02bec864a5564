import { expect, test } from 'vitest'
import { Session } from '../../src/source/session'

const HEVC = { trailing: 1, leading: 8, openKey: 21, parameterSets: [32, 33, 34] }
const START = Date.parse('2026-03-02T12:00:00Z')

const nal = (type: number) => Buffer.from([type << 1, 1, 0x80])

test('H.265 that opens with frames shown before its keyframe is timed by their arrival', () => {
  const times: number[] = []
  let now = START
  const session = new Session({ picture: ({ at }) => times.push(at), sound() {} }, () => now)
  for (const [index, time] of [400, 200, 100, 300, 800, 600, 500, 700].entries()) {
    const types =
      index === 0
        ? [...HEVC.parameterSets, HEVC.openKey]
        : [time < 400 ? HEVC.leading : HEVC.trailing]
    now += 100
    session.picture({ codec: 'hevc', nals: types.map(nal), time })
  }
  expect(times).toHaveLength(8)
  for (const at of times) expect(Math.abs(at - now)).toBeLessThan(2000)
})
