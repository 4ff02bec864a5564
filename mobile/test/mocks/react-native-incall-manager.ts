import type Real from 'react-native-incall-manager'

const manager: Pick<typeof Real, 'start' | 'stop' | 'setKeepScreenOn'> = {
  start: jest.fn(),
  stop: jest.fn(),
  setKeepScreenOn: jest.fn(),
}

export default manager
