import { MIN_SENSITIVITY } from '@homecam/protocol'

export interface Thresholds {
  /** How far a spot's brightness must change, of 255. */
  contrast: number
  /** The share of the picture that must change. */
  area: number
  /** The least score of each model, from 0 to 1. */
  human: number
  face: number
  crying: number
}

const LEVELS: Thresholds[] = [
  { contrast: 30, area: 0.02, human: 0.6, face: 0.92, crying: 0.7 },
  { contrast: 24, area: 0.008, human: 0.5, face: 0.89, crying: 0.5 },
  { contrast: 18, area: 0.003, human: 0.4, face: 0.85, crying: 0.3 },
  { contrast: 14, area: 0.0018, human: 0.37, face: 0.8, crying: 0.2 },
  { contrast: 11, area: 0.001, human: 0.34, face: 0.7, crying: 0.1 },
]

export function thresholdsAt(sensitivity: number) {
  return LEVELS[sensitivity - MIN_SENSITIVITY]!
}
