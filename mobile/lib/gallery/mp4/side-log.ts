import { asciiBytes, asciiText, orientationSchema, parseMessage } from '@homecam/protocol'
import { z } from 'zod'
import type { OpenFile } from '@/lib/platform/files/types'

const number = z.number()
const size = z.int().min(0)
const bytes = z.array(size)

/** What one flush added to a clip: its pictures, and after them its sound. */
const batchSchema = z.strictObject({
  /** Where the clip's source is to resume. */
  mark: number,
  start: z
    .object({ at: number, capturedAt: number, width: size, height: size, avcC: bytes })
    .optional(),
  rotation: orientationSchema.shape.rotation.optional(),
  sound: z.object({ time: number, sampleRate: size, channels: size, config: bytes }).optional(),
  /** From the frame at this place in `video` on, the picture has this avcC. */
  formats: z.array(z.tuple([size, bytes])).optional(),
  /** Each frame's size, time and shift, and 1 for a keyframe. */
  video: z.array(z.tuple([size, number, number, z.literal([0, 1])])),
  /** Each frame's size. */
  audio: z.array(size),
})
export type Batch = z.infer<typeof batchSchema>

/** One line of JSON for each batch. */
export class SideLog {
  private size = 0

  constructor(private file: OpenFile) {}

  /** Stops at the first batch that is torn or damaged, or that `accept` turns down. */
  async replay(accept: (batch: Batch) => boolean) {
    const text = asciiText(await this.file.read(0, await this.file.size()))
    for (const line of text.split('\n').slice(0, -1)) {
      const batch = parseMessage(batchSchema, line).data
      if (!batch || !accept(batch)) break
      this.size += line.length + 1
    }
    // What lies beyond could otherwise be read as following the lines that are written next.
    if (text.length > this.size)
      await this.file.write(this.size, new Uint8Array(text.length - this.size))
  }

  async append(batch: Batch) {
    const line = asciiBytes(`${JSON.stringify(batch)}\n`)
    await this.file.write(this.size, line)
    this.size += line.length
  }

  close() {
    return this.file.close()
  }
}
