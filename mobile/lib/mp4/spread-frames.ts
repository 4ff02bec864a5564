import { shownAt, VIDEO_TIMESCALE, type Sample } from './clip'

/** Whole milliseconds add up to the exact length of this many frames, at all the usual rates. */
const STEADY_FRAMES = 12
const STEADY_WITHIN_TICKS = VIDEO_TIMESCALE / 1000
/** Tools guess a file's frame rate from its opening, and guess too low if that is off the beat. */
const OPENING_FRAMES = 45
const SAME_RATE_WITHIN = 1.005
const SHORTEST_FRAME_TICKS = VIDEO_TIMESCALE / 120

/**
 * Frames that a stall held up arrive in a bunch, and are timed by their arrival. They were taken
 * during the stall, so this moves them back into it, at the fastest rate that the camera kept up.
 */
export function spreadFrames(samples: Sample[]): Sample[] {
  const inShownOrder = [...samples].sort((a, b) => shownAt(a) - shownAt(b))
  const times = inShownOrder.map(shownAt)
  const frameTicks = shortestSteadyFrame(times)
  if (frameTicks === undefined) return samples

  for (let index = times.length - 2; index > 0; index--) {
    times[index] = Math.min(times[index]!, times[index + 1]! - frameTicks)
  }
  for (let index = 1; index < Math.min(times.length, OPENING_FRAMES); index++) {
    times[index] = times[0]! + Math.round((times[index]! - times[0]!) / frameTicks) * frameTicks
  }
  // The first frame opens the clip, so a bunch with no stall before it moves the rest on.
  for (let index = 1; index < times.length; index++) {
    times[index] = Math.max(times[index]!, times[index - 1]! + frameTicks)
  }
  const shown = new Map(inShownOrder.map((sample, index) => [sample, Math.round(times[index]!)]))
  return withShownTimes(samples, shown)
}

/** The very shortest run is one in which the camera's clock was corrected, so it takes a usual one. */
function shortestSteadyFrame(times: number[]) {
  const lengths = steadyFrameLengths(times).sort((a, b) => a - b)
  const fastest = lengths.filter((length) => length < lengths[0]! * SAME_RATE_WITHIN)
  const measured = fastest[Math.floor(fastest.length / 2)]
  if (measured === undefined) return undefined
  const atWholeRate = VIDEO_TIMESCALE / Math.max(Math.round(VIDEO_TIMESCALE / measured), 1)
  const driftWouldShow = Math.abs(atWholeRate - measured) * times.length >= measured / 2
  return driftWouldShow ? measured : atWholeRate
}

function steadyFrameLengths(times: number[]) {
  return times.slice(STEADY_FRAMES).flatMap((end, start) => {
    const run = times.slice(start, start + STEADY_FRAMES)
    const mean = (end - run[0]!) / STEADY_FRAMES
    const onTime = (time: number, index: number) =>
      Math.abs(time - run[0]! - index * mean) <= STEADY_WITHIN_TICKS
    return mean >= SHORTEST_FRAME_TICKS && run.every(onTime) ? [mean] : []
  })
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
