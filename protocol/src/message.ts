import type { z } from 'zod'

export type Parsed<Message> =
  { data: Message; problem?: undefined } | { data?: undefined; problem: string }

/** Reads one JSON message from a socket or data channel. `problem` is one line for the sender. */
export function parseMessage<Message>(schema: z.ZodType<Message>, text: string): Parsed<Message> {
  let json: unknown
  try {
    json = JSON.parse(text)
  } catch {
    return { problem: 'The message is not JSON' }
  }
  const result = schema.safeParse(json)
  if (result.success) return { data: result.data }
  const { path, message } = result.error.issues[0]!
  const problem = path.length > 0 ? `${path.join('.')}: ${message}` : message
  // It may quote a key of the message.
  return { problem: problem.replace(/\s+/g, ' ') }
}
