/** A test can hold every picture back by putting a pending promise here. */
export const renderer = { ready: Promise.resolve() }

/** Stands in for ffmpeg, which cannot keep up with a test's clock. */
export async function renderJpeg(_channel: unknown, at: number, { maxWidth = 1280 } = {}) {
  await renderer.ready
  const [jpeg, poster] = [maxWidth, 320].map((width) => Buffer.alloc(width * 40, `${at} `))
  return { jpeg, poster, at, width: maxWidth, height: 720 }
}
