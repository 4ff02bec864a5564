import { subjectSchema, type Subject } from '@homecam/protocol'
import { queryClient } from '@/lib/api/query-client'
import { serverLine } from '@/lib/api/server-line'

/** Keeps every query current whose key starts with a subject, and catches up at each connection. */
export function followChanges() {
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
  await queryClient.invalidateQueries({ queryKey })
}
