import { gcm } from '@noble/ciphers/aes'
import { holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { CLIP_TAG_BYTES, DamagedClip, joinBytes, openClip, sealClip } from '../src'

const CHUNK = 24
const keys = fc.uint8Array({ minLength: 32, maxLength: 32 })
const clips = fc.uint8Array({ maxLength: 5 * CHUNK, size: 'max' })

async function collect(pieces) {
  const all = []
  for await (const piece of pieces) all.push(piece)
  return all
}

const seal = (key, pieces) =>
  collect(sealClip(pieces, (nonce, bytes) => gcm(key, nonce).encrypt(bytes), CHUNK))

/** It pads like the phones that do. */
async function open(key, pieces) {
  const decrypt = (nonce, bytes) => joinBytes([gcm(key, nonce).decrypt(bytes), new Uint8Array(5)])
  return joinBytes(await collect(openClip(pieces, decrypt, CHUNK)))
}

test('a clip opens to the same bytes, however it is cut up on the way', async () => {
  const property = fc.asyncProperty(keys, clips, fc.nat(150), async (key, clip, cut) => {
    const split = (bytes) => [bytes.subarray(0, cut), bytes.subarray(cut)]
    const sealed = joinBytes(await seal(key, split(clip)))
    const chunks = Math.max(1, Math.ceil(clip.length / CHUNK))
    expect(sealed).toHaveLength(clip.length + chunks * CLIP_TAG_BYTES)
    expect(await open(key, split(sealed))).toEqual(clip)
  })
  await holds(property)
})

test('a changed, shortened, lengthened or reordered clip is refused', async () => {
  const property = fc.asyncProperty(keys, clips, fc.nat(), async (key, clip, place) => {
    const chunks = await seal(key, [clip])
    const sealed = joinBytes(chunks)
    const at = place % sealed.length
    const spoiled = [
      [sealed.map((byte, index) => (index === at ? byte ^ 1 : byte))],
      [sealed.subarray(0, at)],
      chunks.slice(0, -1),
      chunks.slice(1),
      [...chunks, chunks.at(-1)],
      ...(chunks.length > 1 ? [[chunks[1], chunks[0], ...chunks.slice(2)]] : []),
    ]
    for (const pieces of spoiled) await expect(open(key, pieces)).rejects.toThrow(DamagedClip)
  })
  await holds(property)
})
