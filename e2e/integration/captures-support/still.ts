/** Stands in for ffmpeg, which cannot keep up with a test's clock. */
export async function renderJpeg(_channel: unknown, at: number, { maxWidth = 1280 } = {}) {
  return { jpeg: Buffer.alloc(maxWidth * 40, `${at} `), at, width: maxWidth, height: 720 }
}
