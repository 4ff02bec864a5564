import { expect, test } from 'vitest'
import { countResults } from '../tally'

test.each([
  ['a clean run', { numPassedTests: 7, numFailedTests: 0 }, 0, 7, 0],
  ['failed tests', { numPassedTests: 5, numFailedTests: 2 }, 1, 5, 2],
  ['a file that did not load', { numPassedTests: 5, numFailedTests: 0 }, 1, 5, 1],
  ['browser tests', { stats: { expected: 3, unexpected: 1 } }, 1, 3, 1],
  ['a runner that wrote no report', undefined, 0, 0, 1],
])('counts %s', (_, report, exitCode, passed, failed) => {
  expect(countResults(report, exitCode)).toEqual({ passed, failed })
})
