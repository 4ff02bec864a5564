import type { Picture } from '../../media/picture'

export const MODEL_TYPES = ['human', 'face', 'crying'] as const
export type ModelType = (typeof MODEL_TYPES)[number]

/** A picture, or for crying one window of sound as the bytes of 32-bit floats. */
export type ModelInput = Picture | Uint8Array

/** With no input, the model is only loaded. */
export interface Job {
  type: ModelType
  file: string
  input?: ModelInput
}

export type Request = Job & { id: number }
export type Reply = { id: number } & ({ score: number } | { error: string })
