import fc from 'fast-check'

const SEED = Number(process.env.PROPERTY_SEED ?? 1)
const SCALE = Number(process.env.PROPERTY_SCALE ?? 1)

/** Checks a property on the same cases each time. PROPERTY_SCALE=100 tries 100 times as many. */
export function holds(property, runs = 100, options = {}) {
  return fc.assert(property, { ...options, seed: SEED, numRuns: Math.ceil(runs * SCALE) })
}

export function buffers(maxLength: number, minLength = 0) {
  return fc.uint8Array({ minLength, maxLength, size: 'max' }).map((bytes) => Buffer.from(bytes))
}

/** Functions that cut bytes into pieces, as a socket or a pipe may. */
export const cutters = fc
  .array(fc.integer({ min: 1, max: 120 }), { minLength: 1 })
  .map((sizes) => (bytes: Uint8Array) => {
    const pieces = []
    for (let offset = 0; offset < bytes.length; offset += pieces.at(-1).length) {
      pieces.push(bytes.subarray(offset, offset + sizes[pieces.length % sizes.length]))
    }
    return pieces
  })

const places = fc.noBias(fc.nat())
const edits = fc.array(fc.tuple(places, fc.oneof(fc.nat(255), fc.constantFrom(0, 0x7f, 0xff))), {
  maxLength: 4,
})

/** The bytes with a few of them changed, and at times with their end cut off. */
export function damaged(originals: fc.Arbitrary<Uint8Array>) {
  return fc.tuple(originals, edits, fc.option(places, { freq: 2 })).map(([bytes, changes, end]) => {
    const copy = Buffer.from(bytes)
    for (const [place, value] of changes) copy[place % copy.length] = value
    return copy.subarray(0, end === null ? undefined : end % (copy.length + 1))
  })
}

const oddPieces = fc.oneof(
  fc.constantFrom(...' \t\r\n\0"\'\\/:;,.=@%#?|-[]09\u00a0\u200b\u202e\ufeff\ud83d', '📲', '../'),
  fc.string({ unit: 'binary', maxLength: 3 })
)

/** One of the samples, with parts of it left out or replaced by odd characters. */
export function garbled(...samples: string[]) {
  const splices = fc.array(fc.tuple(places, fc.nat(4), oddPieces), { maxLength: 4 })
  return fc.tuple(fc.constantFrom(...samples), splices).map(([sample, changes]) =>
    changes.reduce((text, [place, length, piece]) => {
      const at = place % (text.length + 1)
      return text.slice(0, at) + piece + text.slice(at + length)
    }, sample)
  )
}

/** Functions that write a text in another case. */
export const casings = fc.constantFrom(
  (text: string) => text,
  (text: string) => text.toUpperCase(),
  (text: string) => text.toLowerCase()
)

const margins = fc.constantFrom('', ' ', '\t', '\r\n', '\u00a0', '\ufeff')

/** Functions that write a text in another case, with what pasting leaves around it. */
export const typists = fc.tuple(margins, casings, margins).map(
  ([before, recase, after]) =>
    (text: string) =>
      before + recase(text) + after
)

/** IPv4 addresses, plain and with the leading zeros that many cameras' menus show. */
export const paddedAddresses = fc.ipV4().map((plain) => ({
  plain,
  padded: plain.replace(/\d+/g, (part) => part.padStart(3, '0')),
}))

/** What the call returns, or else what it throws. */
export function outcomeOf(call: () => unknown) {
  try {
    return { value: call() as any }
  } catch (error) {
    return { error }
  }
}
