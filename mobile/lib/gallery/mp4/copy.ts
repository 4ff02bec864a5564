import { joinBytes } from '@homecam/protocol'
import type { OpenFile } from '@/lib/platform/files/types'

const BLOCK_BYTES = 1024 * 1024

/** Writes the source's ranges one after another, holding little more than a block at a time. */
export async function copyBytes(
  source: OpenFile,
  ranges: { offset: number; size: number }[],
  target: OpenFile,
  targetOffset: number
) {
  let written = targetOffset
  let held: Uint8Array[] = []
  let heldBytes = 0
  const flush = async () => {
    await target.write(written, joinBytes(held))
    written += heldBytes
    held = []
    heldBytes = 0
  }
  for (const { offset, size } of ranges) {
    for (let done = 0; done < size; done += BLOCK_BYTES) {
      const length = Math.min(BLOCK_BYTES, size - done)
      const block = await source.read(offset + done, length)
      if (block.length < length) throw new Error('The clip is shorter than its index says')
      held.push(block)
      heldBytes += length
      if (heldBytes >= BLOCK_BYTES) await flush()
    }
  }
  if (heldBytes > 0) await flush()
}
