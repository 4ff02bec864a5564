import type { Picture } from '../media/picture'

/** Brightness is averaged over spots of this many pixels a side, which evens out noise. */
const SPOT = 3
/** How far around a spot noise is measured, in spots. */
const NOISE_REACH = 10
/** No spot adds more than this to the noise, so that what moves does not drown itself. */
const MAX_NOISE = 14
const MIN_NOISE = 1
/** How many times the noise a patch must change. Encoders at their coarsest reach 4.2 and 5.5. */
const OVER_ALL_CHANGE = 4.8
const OVER_FINE_CHANGE = 6.3

/** A number for each spot of a picture, row by row. */
export interface Spots {
  values: Float32Array
  columns: number
}

export function brightnessOf({ width, height, rgb }: Picture): Spots {
  const [columns, rows] = [Math.floor(width / SPOT), Math.floor(height / SPOT)]
  const values = new Float32Array(columns * rows)
  for (let y = 0; y < rows * SPOT; y++) {
    let byte = y * width * 3
    const rowStart = Math.floor(y / SPOT) * columns
    for (let column = 0; column < columns; column++) {
      let sum = 0
      for (let x = 0; x < SPOT; x++, byte += 3)
        sum += rgb[byte]! + 2 * rgb[byte + 1]! + rgb[byte + 2]!
      values[rowStart + column]! += sum / (4 * SPOT * SPOT)
    }
  }
  return { values, columns }
}

export function difference(now: Spots, before: Spots): Spots {
  const values = new Float32Array(now.values.length)
  for (let spot = 0; spot < values.length; spot++)
    values[spot] = now.values[spot]! - before.values[spot]!
  return { ...now, values }
}

/** The mean of each spot and its eight neighbours. */
export function patchesOf(spots: Spots) {
  return meanAround(spots, 1)
}

/**
 * Gives a test of whether a spot's change is more than noise. A sensor, and an encoder that loses
 * detail at a keyframe and wins it back, scatter changes of both signs over a wide area. What moves
 * changes a whole patch one way, and far more than its surroundings.
 */
export function aboveNoise(change: Spots) {
  const patches = patchesOf(change)
  const all = noiseIn(change)
  // Something large and faint is much of the change around it, but adds little fine detail.
  const fine = noiseIn(difference(change, patches))
  return (spot: number) =>
    Math.abs(patches.values[spot]!) >=
    Math.min(
      OVER_ALL_CHANGE * (all[spot]! + MIN_NOISE),
      OVER_FINE_CHANGE * (fine[spot]! + MIN_NOISE)
    )
}

function noiseIn(change: Spots) {
  const values = new Float32Array(change.values.length)
  for (let spot = 0; spot < values.length; spot++)
    values[spot] = Math.min(Math.abs(change.values[spot]!), MAX_NOISE)
  return meanAround({ ...change, values }, NOISE_REACH).values
}

function meanAround(spots: Spots, reach: number) {
  return transposedRowMeans(transposedRowMeans(spots, reach), reach)
}

/** A row is mirrored at its ends, so that a spot there is the mean of as many as any other. */
function transposedRowMeans({ values, columns }: Spots, reach: number): Spots {
  const rows = values.length / columns
  const means = new Float32Array(values.length)
  const last = columns - 1
  const inside = (column: number) => Math.abs(last - Math.abs(last - Math.abs(column))) % columns
  for (let row = 0; row < rows; row++) {
    const start = row * columns
    let sum = 0
    for (let column = -reach; column < reach; column++) sum += values[start + inside(column)]!
    for (let column = 0; column < columns; column++) {
      sum += values[start + inside(column + reach)]!
      means[column * rows + row] = sum / (2 * reach + 1)
      sum -= values[start + inside(column - reach)]!
    }
  }
  return { values: means, columns: rows }
}
