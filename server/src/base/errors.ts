import { type ApiError, UserError } from '@homecam/protocol'
import type { z } from 'zod'

/** A request that the server turns down, and the reply that says why. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field: string | null = null
  ) {
    super(message)
  }

  toJSON(): ApiError {
    return { field: this.field, message: this.message, code: this.code }
  }
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown) {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const { path, message } = result.error.issues[0]!
  throw new Refusal(400, 'invalid_input', message, path.join('.') || null)
}

export function unauthorized() {
  return new Refusal(401, 'unauthorized', 'The token is missing, wrong or no longer valid')
}

export function notFound(what: string) {
  return new Refusal(404, 'not_found', `There is no such ${what}`)
}

export function forbidden(what: string) {
  return new Refusal(403, 'forbidden', `This ${what} belongs to another account`)
}

/** A database or store elsewhere cannot be used just now. A write may or may not have been made. */
export class StorageOutage extends UserError {}
