import type { Device } from '@homecam/protocol'
import { FootageError, type FootageProblem } from './footage'

export type Problem = FootageProblem | 'phone_offline' | 'failed'

export function problemOf(error: unknown): Problem {
  return error instanceof FootageError ? error.problem : 'failed'
}

export function cardProblem({ cardState, status }: Pick<Device, 'cardState' | 'status'>) {
  if (cardState === 'none') return 'no_card'
  if (status !== 'online') return 'device_offline'
  return cardState === 'error' ? 'card_error' : undefined
}
