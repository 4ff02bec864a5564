import { shownAt } from '@/lib/gallery/mp4/clip'
import { spreadFrames } from '@/lib/gallery/mp4/spread-frames'

test('frames with one stamp are shown apart, also in a clip with no steady rate', () => {
  const stamps = [0, 9000, 9000, 18_000, 18_000, 18_000]
  const samples = stamps.map((at, time) => ({
    offset: time,
    size: 1,
    time,
    shift: at - time,
    key: time === 0,
  }))
  const shown = spreadFrames(samples).samples.map(shownAt)
  expect(shown).toEqual([0, 8999, 9000, 17_998, 17_999, 18_000])
})
