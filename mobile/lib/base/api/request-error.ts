import type { ApiError } from '@homecam/protocol'
import { i18n } from '@/lib/base/i18n'

const NO_ANSWER = ['timeout', 'unreachable', 'bad_reply'] as const
type LocalCode = (typeof NO_ANSWER)[number] | 'signed_out' | 'not_received' | 'outcome_unknown'

export class RequestError extends Error {
  readonly code: string
  readonly field: string | null

  /** `status` is null when no usable answer came. */
  constructor(
    { message, code, field }: ApiError,
    readonly status: number | null
  ) {
    super(message)
    this.code = code
    this.field = field
  }

  static local(code: LocalCode) {
    return new RequestError({ code, field: null, message: code }, null)
  }

  /** The server may or may not have acted on the request. */
  get unanswered() {
    return NO_ANSWER.some((code) => code === this.code)
  }

  /** The same request may well succeed a moment later. */
  get transient() {
    return this.status === null || this.status >= 500
  }
}

/** One line in the user's language, or the server's own words for a code that we do not know. */
export function describeError(error: unknown): string {
  if (!(error instanceof RequestError)) return i18n.t('common.errors.unknown')
  const texts: Record<string, string> = i18n.t('common.errors', { returnObjects: true })
  return texts[error.code] ?? error.message
}

/** For a change that failed. It says "Not saved" only where that is known. */
export function describeUnsaved(error: unknown) {
  const cause = describeError(error)
  return isOutcomeUnknown(error) ? cause : i18n.t('common.notSaved', { cause })
}

export function isOutcomeUnknown(error: unknown) {
  return hasCode(error, 'outcome_unknown')
}

/** The server refused a save, because what it was to replace has changed. */
export function isOvertaken(error: unknown) {
  return hasCode(error, 'changed_meanwhile')
}

/** Resolves to undefined if the server has no such thing, as after another phone deleted it. */
export async function unlessGone<Reply>(reply: Promise<Reply>) {
  try {
    return await reply
  } catch (error) {
    if (!(error instanceof RequestError && error.status === 404)) throw error
  }
}

export function hasCode(error: unknown, ...codes: string[]) {
  return error instanceof RequestError && codes.includes(error.code)
}
