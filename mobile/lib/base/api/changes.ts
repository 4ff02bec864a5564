import { subjectSchema, type Subject } from '@homecam/protocol'
import { queryClient } from './query-client'
import { RequestError } from './request-error'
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

/** Keeps the state that a save confirms under `key`. */
export async function storeSaved(key: readonly [Subject, string], saving: Promise<object>) {
  try {
    queryClient.setQueryData(key, await saving)
  } finally {
    // Also after a reply, which another phone's change may have overtaken.
    void readAgain(...key)
  }
}
