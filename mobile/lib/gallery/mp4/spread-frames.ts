import { shownAt, VIDEO_TIMESCALE, type Sample } from './clip'

/** Whole milliseconds add up to the exact length of this many frames, at all the usual rates. */
const STEADY_FRAMES = 12
const STEADY_WITHIN_TICKS = VIDEO_TIMESCALE / 1000
/** ffmpeg guesses a file's frame rate from this many frames, wrongly if one is off the beat. */
const OPENING_FRAMES = 100
const SAME_RATE_WITHIN = 1.005
/** While the camera's clock is being corrected, frames are timed up to this much too long. */
const CORRECTED_WITHIN = 1.015
const SHORTEST_FRAME_TICKS = VIDEO_TIMESCALE / 120
const MAX_JITTER_TICKS = VIDEO_TIMESCALE / 4

export interface Spread {
  /** The first is shown at 0. */
  samples: Sample[]
  /** How long before its stamped time the first frame was really taken. */
  earlyTicks: number
}

/**
 * Frames that a stall held up arrive in a bunch, and are timed by their arrival. They were taken
 * during the stall, so this moves them back into it, at the fastest rate that the camera kept up.
 * A stall before the first frame makes the clip start that much earlier.
 */
export function spreadFrames(samples: Sample[]): Spread {
  const inShownOrder = [...samples].sort((a, b) => shownAt(a) - shownAt(b))
  const stamped = inShownOrder.map(shownAt)
  const frameTicks = shortestSteadyFrame(stamped)
  const times = frameTicks ? spaced(stamped, frameTicks) : withoutJitter(stamped)
  const earlyTicks = stamped[0]! - times[0]!
  const shown = new Map(inShownOrder.map((sample, index) => [sample, times[index]! + earlyTicks]))
  return { samples: withShownTimes(samples, shown), earlyTicks }
}

export function usualStep(times: number[]) {
  return median(times.slice(1).map((time, index) => time - times[index]!))
}

function spaced(stamped: number[], frameTicks: number) {
  const times = [...stamped]
  for (let index = times.length - 2; index >= 0; index--) {
    times[index] = Math.min(times[index]!, times[index + 1]! - frameTicks)
  }
  if (stamped[0]! - times[0]! < frameTicks / 2) times[0] = stamped[0]!
  for (let index = 1; index < times.length; index++) {
    const beats = Math.round((times[index]! - times[0]!) / frameTicks)
    const wanted = index < OPENING_FRAMES ? times[0]! + beats * frameTicks : times[index]!
    times[index] = Math.max(wanted, times[index - 1]! + frameTicks)
  }
  return times
}

/** With no steady run the rate is only a guess, which may even out jitter but move nothing far. */
function withoutJitter(stamped: number[]) {
  const distinct = spaced(stamped, 1)
  const usual = usualStep(stamped)
  if (usual === undefined || usual < SHORTEST_FRAME_TICKS) return distinct
  const times = spaced(stamped, Math.floor(atWholeRate(usual)))
  const isNear = times.every((time, index) => Math.abs(time - stamped[index]!) <= MAX_JITTER_TICKS)
  return isNear ? times : distinct
}

/** The very shortest run is one in which the camera's clock was corrected, so it takes a usual one. */
function shortestSteadyFrame(times: number[]) {
  const lengths = steadyFrameLengths(times).sort((a, b) => a - b)
  const measured = median(lengths.filter((length) => length < lengths[0]! * SAME_RATE_WITHIN))
  if (measured === undefined) return undefined
  const whole = atWholeRate(measured)
  const driftWouldShow = (whole - measured) * times.length >= measured / 2
  return Math.floor(driftWouldShow || measured > whole * CORRECTED_WITHIN ? measured : whole)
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

function atWholeRate(frameTicks: number) {
  return VIDEO_TIMESCALE / Math.max(Math.round(VIDEO_TIMESCALE / frameTicks), 1)
}

function median(values: number[]) {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)]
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
