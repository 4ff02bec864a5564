import { z } from 'zod'

/** Reads one JSON message from a socket or data channel. */
export function parseMessage<Schema extends z.ZodType>(schema: Schema, text: string) {
  return jsonText.pipe(z.any()).pipe(schema).safeParse(text)
}

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    context.addIssue({ code: 'custom', message: 'The message is not JSON' })
    return z.NEVER
  }
})
