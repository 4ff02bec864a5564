const SAMPLES = 16

/** The camera's clock as seen from here. The quickest recent round trip gives the best reading. */
export class CameraClock {
  private samples: { offset: number; roundTripMs: number }[] = []

  add(sentAt: number, cameraAt: number) {
    const roundTripMs = performance.now() - sentAt
    const offset = cameraAt - (sentAt + roundTripMs / 2)
    this.samples = [...this.samples.slice(1 - SAMPLES), { offset, roundTripMs }]
  }

  /** Turns a time of `performance.now()` into the camera's. Null before the first round trip. */
  read(localAt: number) {
    const [best] = [...this.samples].sort((a, b) => a.roundTripMs - b.roundTripMs)
    return best ? localAt + best.offset : null
  }
}
