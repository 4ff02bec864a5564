import { box, findBoxes, readWords, words } from './boxes'
import type { Sample, Track } from './clip'

export function writeSampleTable({ description, samples }: Track, lastDuration: number) {
  const durations = samples.map(({ time }, index) => {
    const next = samples[index + 1]
    return next ? next.time - time : lastDuration
  })
  const keys = samples.flatMap(({ key }, index) => (key ? [index + 1] : []))
  const shifts = samples.map(({ shift }) => shift)
  const chunks = chunksOf(samples)
  const chunkRuns = chunks.flatMap(({ count, entry }, index) => {
    const last = chunks[index - 1]
    return count === last?.count && entry === last.entry ? [] : [index + 1, count, entry + 1]
  })
  const entries = findBoxes(description, 'avc1').length || 1
  return box(
    'stbl',
    box('stsd', words([0, entries]), description),
    table('stts', 2, toRuns(durations)),
    ...(keys.length < samples.length ? [table('stss', 1, keys)] : []),
    ...(shifts.some((shift) => shift > 0) ? [table('ctts', 2, toRuns(shifts))] : []),
    table('stsc', 3, chunkRuns),
    box('stsz', words([0, 0, samples.length]), words(samples.map(({ size }) => size))),
    table(
      'stco',
      1,
      chunks.map(({ offset }) => offset)
    )
  )
}

export function readSampleTable(stbl: Uint8Array, firstTime: number): Sample[] {
  const rows = (type: string) => findBoxes(stbl, type).map((found) => readWords(found).slice(2))[0]
  const sizes = rows('stsz')?.slice(1) ?? []
  const durations = fromRuns(rows('stts') ?? [], sizes.length)
  const shifts = fromRuns(rows('ctts') ?? [], sizes.length)
  const keyNumbers = rows('stss')
  const keys = keyNumbers && new Set(keyNumbers)
  const chunkRuns = rows('stsc') ?? []

  const samples: Sample[] = []
  let time = firstTime
  let run = 0
  rows('stco')?.forEach((chunkOffset, chunk) => {
    if (chunkRuns[run + 3] === chunk + 1) run += 3
    const end = Math.min(samples.length + (chunkRuns[run + 1] ?? 0), sizes.length)
    const entry = (chunkRuns[run + 2] ?? 1) - 1
    let offset = chunkOffset
    for (let index = samples.length; index < end; index++) {
      const size = sizes[index]!
      const key = keys?.has(index + 1) ?? true
      samples.push({
        offset,
        size,
        time,
        shift: shifts[index] ?? 0,
        key,
        ...(entry > 0 && { entry }),
      })
      offset += size
      time += durations[index] ?? 0
    }
  })
  return samples
}

/** Groups the samples of one format that lie next to each other in the file. */
export function chunksOf(samples: Sample[]) {
  const chunks: { offset: number; size: number; count: number; entry: number }[] = []
  for (const { offset, size, entry = 0 } of samples) {
    const last = chunks[chunks.length - 1]
    if (last && last.offset + last.size === offset && last.entry === entry) {
      last.size += size
      last.count += 1
    } else {
      chunks.push({ offset, size, count: 1, entry })
    }
  }
  return chunks
}

function table(type: string, columns: number, values: number[]) {
  return box(type, words([0, values.length / columns]), words(values))
}

/** As pairs of a count and a value. */
function toRuns(values: number[]) {
  const runs: number[] = []
  for (const value of values) {
    if (runs[runs.length - 1] === value) runs[runs.length - 2]! += 1
    else runs.push(1, value)
  }
  return runs
}

function fromRuns(runs: number[], limit: number) {
  const values: number[] = []
  for (let index = 0; index < runs.length; index += 2) {
    const end = Math.min(values.length + runs[index]!, limit)
    while (values.length < end) values.push(runs[index + 1]!)
  }
  return values
}
