import type Real from 'react-native-incall-manager'

const manager: Pick<
  typeof Real,
  'start' | 'stop' | 'setKeepScreenOn' | 'startRingtone' | 'stopRingtone'
> = {
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  setKeepScreenOn: jest.fn(),
}

export default manager
