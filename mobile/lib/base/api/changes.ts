import { subjectSchema, type Subject } from '@homecam/protocol'
import { request, type Call } from './client'
import { confirmed, ifHolds } from './confirmed'
import { queryClient } from './query-client'
import { hasCode, RequestError } from './request-error'
import { serverLine } from './server-line'

const FAILED_READING_RETRY_MS = 5000

/** Keeps every query current whose key starts with a subject, and catches up at each connection. */
export function followChanges() {
  for (const subject of subjectSchema.options) {
    // A change is announced once, so a reading that fails has to be repeated.
    queryClient.setQueryDefaults([subject], {
      refetchInterval: ({ state: { error } }) =>
        error instanceof RequestError && error.transient && FAILED_READING_RETRY_MS,
    })
  }
  const stops = [
    serverLine.messages.on((message) => {
      if (message.type === 'changed') void readAgain(message.subject, message.deviceId)
    }),
    serverLine.changes.on((state) => {
      if (state === 'ready') subjectSchema.options.forEach((subject) => void readAgain(subject))
    }),
  ]
  return () => stops.forEach((stop) => stop())
}

export async function readAgain(subject: Subject, deviceId?: string) {
  const queryKey = deviceId ? [subject, deviceId] : [subject]
  // A first reading that is on its way may be older than the change, and invalidating keeps it.
  await queryClient.cancelQueries({ queryKey })
  await queryClient.invalidateQueries({ queryKey, refetchType: 'all' })
}

/** Sends `changes` by a call whose path also gives the state, and keeps the state under `key`. */
export async function saveChanges<State extends object>(
  key: readonly [Subject, string],
  call: Call<State>,
  changes: Partial<NoInfer<State>>
) {
  try {
    const saved = await confirmed(
      () => request(call),
      async () => ifHolds<State>(await request({ path: call.path, read: call.read }), changes)
    )
    queryClient.setQueryData(key, saved)
  } finally {
    // Also after a reply, which another phone's change may have overtaken.
    void readAgain(...key)
  }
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
