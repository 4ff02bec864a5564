const START_OF_IMAGE = Buffer.of(0xff, 0xd8)

/** A test can hold every picture back by putting a pending promise here. */
export const renderer = { ready: Promise.resolve() }

/** Stands in for ffmpeg, which cannot keep up with a test's clock. */
export async function renderJpeg(channel, wantedAt: number, { maxWidth = 1280 } = {}) {
  const frames = channel.original.from(wantedAt)
  const { at } = frames.findLast((frame) => frame.at <= wantedAt) ?? frames[0]
  await renderer.ready
  const [jpeg, poster] = [maxWidth, 320].map((width) =>
    Buffer.concat([START_OF_IMAGE, Buffer.alloc(width * 40, `${at} `)])
  )
  return { jpeg, poster, at, width: maxWidth, height: 720 }
}
