import { endsSoon } from './blobs/patience'

/** Work that needs the storage. A request's goes on after its connection has closed. */
export class UnderWay {
  private running = new Set<Promise<unknown>>()

  track<Args extends unknown[]>(work: (...args: Args) => unknown) {
    return (...args: Args) => {
      const task = Promise.resolve(work(...args)).finally(() => this.running.delete(task))
      this.running.add(task)
      return task
    }
  }

  async settle() {
    await endsSoon(Promise.allSettled(this.running))
  }
}
