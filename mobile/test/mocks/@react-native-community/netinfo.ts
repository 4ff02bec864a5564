import type * as Real from '@react-native-community/netinfo'

const listeners = new Set<Real.NetInfoChangeHandler>()

export const configure: typeof Real.configure = jest.fn()

export const addEventListener: typeof Real.addEventListener = (listener) => {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

export function reportNetwork(state: Real.NetInfoState) {
  for (const listener of listeners) listener(state)
}
