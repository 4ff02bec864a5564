import { holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { mergeSpans, segmentAt } from '../../src/card/segment'
import { SegmentIndex } from '../../src/card/segment-index'

const MINUTE = 60_000
const MINE = { owner: 'a', channel: 0 }

const entries = fc.array(
  fc.record({
    owner: fc.constantFrom('a', 'b'),
    channel: fc.nat(1),
    minute: fc.nat(600),
    minutes: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 150 })),
    isDeleted: fc.boolean(),
  }),
  { size: 'medium' }
)

test('it answers as a plain list would, in whatever order segments come and go', () => {
  holds(
    fc.property(entries, fc.nat(700), (made, minute) => {
      const all = made.map(({ owner, channel, minute, minutes }, number) => {
        const times = { start: minute * MINUTE, end: (minute + minutes) * MINUTE }
        return { number, owner, channel, ...times, bytes: number, finished: true }
      })
      const index = new SegmentIndex()
      for (const segment of all.toReversed()) index.add(segment)
      const kept = all.filter((each) => !(made[each.number].isDeleted && index.delete(each)))
      const mine = kept.filter(({ owner, channel }) => owner === 'a' && channel === 0)
      const range = { start: minute * MINUTE, end: (minute + 90) * MINUTE }

      expect([index.count, index.oldest()]).toEqual([kept.length, kept[0]])
      expect(mergeSpans(index.spans(MINE, range), range)).toEqual(mergeSpans(mine, range))
      expect(segmentAt(index.around(MINE, range.start), range.start)).toEqual(
        segmentAt(mine, range.start)
      )
      const selected = [...index.select({ owner: 'b', fromNumber: 3 })]
      expect(selected.sort((a, b) => a.number - b.number)).toEqual(
        kept.filter(({ owner, number }) => owner === 'b' && number >= 3)
      )
    })
  )
})

test('a lookup reads as many segments on a card of 2 TB as on one of a day', () => {
  const readOn = (count) => {
    const index = new SegmentIndex()
    for (let number = 0; number < count; number++) {
      const times = { start: number * 10_000, end: (number + 1) * 10_000 }
      index.add({ number, ...MINE, ...times, bytes: 3e6, finished: true })
    }
    return index.around(MINE, 630 * MINUTE).length
  }
  expect([readOn(8640), readOn(667_000)]).toEqual([720, 720])
})
