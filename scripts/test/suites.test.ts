import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'

function runner(numPassedTests: number, numFailedTests: number, first?: string[]) {
  const counts = JSON.stringify({ numPassedTests, numFailedTests })
  const script = `echo "$0" >"$1"; printf 'the detail' >&2; exit ${numFailedTests}`
  return (report: string) => ({ first, command: ['sh', '-c', script, counts, report] })
}

test('every suite runs after a failure, under its name, and the total comes last', async () => {
  const dist = mkdtempSync(path.join(tmpdir(), 'homecam-suites-'))
  onTestFinished(() => rmSync(dist, { recursive: true }))
  vi.stubEnv('HOMECAM_DIST', dist)
  const { runSuites, totalOfAllSuites } = await import('../suites')
  const lines: string[] = []
  vi.spyOn(console, 'log').mockImplementation((...words) => void lines.push(words.join(' ')))

  expect(await runSuites({ sound: runner(3, 0) })).toBe(0)
  expect(totalOfAllSuites(1)).toBe(1)
  expect(lines.at(-1)).toBe('3 passed, 1 failed')

  const suites = { broken: runner(1, 2), unbuilt: runner(9, 0, ['false']), last: runner(4, 0) }
  expect(await runSuites(suites)).toBe(1)
  expect(lines).toContain('[broken] the detail')
  expect(lines.at(-1)).toBe('5 passed, 3 failed')
  expect(totalOfAllSuites(1)).toBe(1)
  expect(lines.at(-1)).toBe('8 passed, 3 failed')
})
