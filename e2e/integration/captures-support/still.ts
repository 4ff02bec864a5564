/** A test can hold every picture back by putting a pending promise here. */
export const renderer = { ready: Promise.resolve() }

/** Stands in for ffmpeg, which cannot keep up with a test's clock. */
export async function renderJpeg(_channel: unknown, at: number, { maxWidth = 1280 } = {}) {
  await renderer.ready
  return { jpeg: Buffer.alloc(maxWidth * 40, `${at} `), at, width: maxWidth, height: 720 }
}
