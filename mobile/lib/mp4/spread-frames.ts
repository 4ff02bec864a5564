import { shownAt, VIDEO_TIMESCALE, type Sample } from './clip'

/** Whole milliseconds add up to the exact length of this many frames, at all the usual rates. */
const STEADY_FRAMES = 12
const STEADY_WITHIN_TICKS = VIDEO_TIMESCALE / 1000
const SHORTEST_FRAME_TICKS = VIDEO_TIMESCALE / 120

/**
 * Frames that a stall held up arrive in a bunch, and are timed by their arrival. They were taken
 * during the stall, so this moves them back into it, at the fastest rate that the camera kept up.
 */
export function spreadFrames(samples: Sample[]): Sample[] {
  const inShownOrder = [...samples].sort((a, b) => shownAt(a) - shownAt(b))
  const times = inShownOrder.map(shownAt)
  const frameTicks = shortestSteadyFrame(times)
  if (frameTicks === Infinity) return samples

  for (let index = times.length - 2; index > 0; index--) {
    times[index] = Math.min(times[index]!, times[index + 1]! - frameTicks)
  }
  // The first frame opens the clip, so a bunch with no stall before it moves the rest on.
  for (let index = 1; index < times.length; index++) {
    times[index] = Math.max(times[index]!, times[index - 1]! + frameTicks)
  }
  const shown = new Map(inShownOrder.map((sample, index) => [sample, Math.round(times[index]!)]))
  return withShownTimes(samples, shown)
}

function shortestSteadyFrame(times: number[]) {
  let shortest = Infinity
  for (let start = 0; start + STEADY_FRAMES < times.length; start++) {
    const run = times.slice(start, start + STEADY_FRAMES + 1)
    const mean = (run[STEADY_FRAMES]! - run[0]!) / STEADY_FRAMES
    if (mean >= shortest || mean < SHORTEST_FRAME_TICKS) continue
    const onTime = (time: number, index: number) =>
      Math.abs(time - run[0]! - index * mean) <= STEADY_WITHIN_TICKS
    if (run.every(onTime)) shortest = mean
  }
  return shortest
}

/** Each frame is decoded as long before it is shown as it was, or else just before the next. */
function withShownTimes(samples: Sample[], shown: Map<Sample, number>) {
  const moved: Sample[] = []
  let nextTime = Infinity
  for (const sample of [...samples].reverse()) {
    const at = shown.get(sample)!
    nextTime = Math.min(at - sample.shift, nextTime - 1)
    moved.push({ ...sample, time: nextTime, shift: at - nextTime })
  }
  return moved.reverse()
}
