import path from 'node:path'
import { configure } from '@testing-library/react-native'
import '@/lib/base/i18n'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
)
// MMKV keeps its data in memory under Jest, but still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({}))

// React takes a stack trace for each element, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 15

configure({ asyncUtilTimeout: 15_000 })

// Before the test file's own imports, so that their order does not matter.
if (expect.getState().testPath?.startsWith(path.join(__dirname, 'app', path.sep))) {
  jest.requireActual('./app/setup')
}
