import { RequestError } from './request-error'

/**
 * Makes a change on the server. A change whose reply is lost may still have been made, so `find`
 * then reads the state again: it gives the result if the change is there, and `false` if not.
 */
export async function confirmed<Result>(
  change: () => Promise<Result>,
  find: () => Promise<NoInfer<Result> | false>
): Promise<Result> {
  let timedOut: boolean
  try {
    return await change()
  } catch (error) {
    if (!(error instanceof RequestError && error.unanswered)) throw error
    timedOut = error.code === 'timeout'
  }
  const found = await find().catch(() => {
    throw RequestError.local('outcome_unknown')
  })
  if (found !== false) return found
  // A slow server may still be at work on it.
  throw RequestError.local(timedOut ? 'outcome_unknown' : 'not_received')
}

/** For a change that is safe to make twice: after a lost reply, the repeat's answer counts. */
export async function repeated<Result>(change: () => Promise<Result>) {
  try {
    return await change()
  } catch (error) {
    if (!(error instanceof RequestError && error.unanswered)) throw error
  }
  return change().catch((error: unknown) => {
    const saysNothing = error instanceof RequestError && (error.transient || error.status === 429)
    throw saysNothing ? RequestError.local('outcome_unknown') : error
  })
}

/** For a `find`: the state, if each of the changed fields has its new value. */
export function ifHolds<State extends object>(state: State, changes: Partial<NoInfer<State>>) {
  const fields = Object.keys(changes) as (keyof State)[]
  const holds = (field: keyof State) =>
    changes[field] === undefined || JSON.stringify(changes[field]) === JSON.stringify(state[field])
  return fields.every(holds) && state
}
