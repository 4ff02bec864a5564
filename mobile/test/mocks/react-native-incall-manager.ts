import type Real from 'react-native-incall-manager'

const manager: Pick<typeof Real, 'start' | 'stop'> = { start: jest.fn(), stop: jest.fn() }

export default manager
