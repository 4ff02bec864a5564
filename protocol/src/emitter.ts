export type Unsubscribe = () => void

export class Emitter<Value = void> {
  private listeners = new Set<(value: Value) => void>()

  on = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  emit(value: Value) {
    for (const listener of this.listeners) listener(value)
  }
}
