import { z } from 'zod'

/** Topics that are true while the button is down: Reolink's, a wired input, and any named so. */
const BUTTON_TOPIC = /\/(Visitor|DigitalInput)$|door_?bell[^/]*$/i
const DOWN = /^(true|1|active)$/i
/** Mobotix names the press in an alarm, and reports no release. */
const ALARM_TOPIC = /VideoSource\/Alarm$/i
const RING_ALARM = /^(Ring|CameraBellButton)$/

/** The library gives an element that occurs once without its list. */
const listOf = <Item>(item: z.ZodType<Item>) =>
  z.preprocess((value) => [value].flat(), z.array(item)).catch([])

const valuesSchema = z
  .object({ simpleItem: listOf(z.object({ $: z.object({ Value: z.coerce.string() }) })) })
  .transform(({ simpleItem }) => simpleItem.map(({ $ }) => $.Value))
  .catch([])

/** Real topics are under a hundred letters, and the patterns above are slow on a huge one. */
const topicSchema = z.string().max(1000)

const notificationSchema = z.object({
  topic: z.union([topicSchema, z.object({ _: topicSchema }).transform(({ _ }) => _)]),
  message: z.object({
    message: z.object({
      $: z.object({ PropertyOperation: z.string().optional() }).optional(),
      source: valuesSchema,
      data: valuesSchema,
    }),
  }),
})

/** Tells which notifications of one subscription are the start of a press. */
export function pressDetector() {
  const heldButtons = new Set<string>()
  return (notification: unknown) => {
    const parsed = notificationSchema.safeParse(notification).data
    if (!parsed) return false
    const topic = parsed.topic.trim().replace(/[\w.-]+:/g, '')
    const { $, source, data } = parsed.message.message
    const operation = $?.PropertyOperation
    const isNews = operation === undefined || operation === 'Changed'
    if (ALARM_TOPIC.test(topic)) return isNews && data.some((value) => RING_ALARM.test(value))
    if (!BUTTON_TOPIC.test(topic)) return false

    const button = [topic, ...source].join()
    const wasDown = heldButtons.delete(button)
    const isDown = data.some((value) => DOWN.test(value))
    if (isDown) heldButtons.add(button)
    return isNews && isDown && !wasDown
  }
}
