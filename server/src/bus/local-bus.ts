import { EventEmitter } from 'node:events'
import type { Bus } from './bus'

export function localBus(): Bus {
  const events = new EventEmitter().setMaxListeners(0)
  return {
    publish: async (kind, id, message) => events.emit(`${kind}:${id}`, message),
    subscribe(kind, id, listener) {
      events.on(`${kind}:${id}`, listener)
      return () => void events.off(`${kind}:${id}`, listener)
    },
  }
}
