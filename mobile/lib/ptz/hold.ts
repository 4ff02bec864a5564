import { PTZ_REPEAT_MS, type PtzCommand, type PtzDirection } from '@homecam/protocol'
import { createStore } from 'zustand'

const SPEED = 2
/** The shortest tap still turns the camera by a visible step. */
const MIN_MOVE_MS = 150

/** Repeats a direction for as long as it is held, and ends it with one stop. */
export class Hold {
  readonly store = createStore<{ held: PtzDirection | null }>(() => ({ held: null }))

  private repeat?: ReturnType<typeof setInterval>
  private lateStop?: ReturnType<typeof setTimeout>
  private pressedAt = 0

  constructor(private steer: (command: PtzCommand) => void) {}

  press(dir: PtzDirection) {
    this.end()
    this.pressedAt = performance.now()
    this.send(dir)
    this.repeat = setInterval(() => this.send(dir), PTZ_REPEAT_MS)
    this.store.setState({ held: dir })
  }

  release(dir: PtzDirection) {
    if (dir !== this.held) return
    const owedMs = this.pressedAt + MIN_MOVE_MS - performance.now()
    if (owedMs <= 0) return this.stop()
    clearTimeout(this.lateStop)
    this.lateStop = setTimeout(this.stop, owedMs)
  }

  step(dir: PtzDirection) {
    this.press(dir)
    this.release(dir)
  }

  stop = () => {
    if (!this.held) return
    this.end()
    this.send('stop')
  }

  goHome = () => {
    this.stop()
    this.send('home')
  }

  private get held() {
    return this.store.getState().held
  }

  private end() {
    clearInterval(this.repeat)
    clearTimeout(this.lateStop)
    this.store.setState({ held: null })
  }

  private send(dir: PtzCommand['dir']) {
    this.steer({ cmd: 'ptz', dir, speed: SPEED })
  }
}
