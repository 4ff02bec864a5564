import type { SetTimer } from '@homecam/protocol'
import { AppState, Platform } from 'react-native'
import {
  createWorkletRuntime,
  scheduleOnRN,
  scheduleOnRuntime,
  type WorkletRuntime,
} from 'react-native-worklets'

const pending = new Map<number, { dueAt: number; run(): void }>()
let lastId = 0
let thread: WorkletRuntime | undefined

/**
 * A timer that also fires in Android's background. React Native stops its own there, though it
 * still runs events, so a thread with timers of its own then keeps the time.
 */
export const setTimer: SetTimer = (action, ms) => {
  const id = ++lastId
  const timeout = setTimeout(fire, ms, id)
  function cancel() {
    pending.delete(id)
    clearTimeout(timeout)
  }
  function run() {
    cancel()
    action()
  }
  pending.set(id, { dueAt: performance.now() + ms, run })
  if (areTimersStopped()) fireFromThread(id, ms)
  return cancel
}

AppState.addEventListener('change', () => {
  if (!areTimersStopped()) return
  for (const [id, { dueAt }] of pending) fireFromThread(id, Math.max(0, dueAt - performance.now()))
})

function areTimersStopped() {
  return Platform.OS === 'android' && AppState.currentState === 'background'
}

function fire(id: number) {
  pending.get(id)?.run()
}

function fireFromThread(id: number, ms: number) {
  thread ??= createWorkletRuntime({ name: 'timers' })
  scheduleOnRuntime(thread, () => {
    'worklet'
    setTimeout(() => scheduleOnRN(fire, id), ms)
  })
}
