export interface Tally {
  passed: number
  failed: number
}

type JestOrVitestReport = { numPassedTests: number; numFailedTests: number }
type PlaywrightReport = { stats: { expected: number; unexpected: number } }
type Report = JestOrVitestReport | PlaywrightReport

/** A runner that fails with no failed test, say on a file that does not load, counts as one. */
export function countResults(report: Report | undefined, exitCode: number): Tally {
  if (!report) return { passed: 0, failed: 1 }
  const [passed, failed] =
    'stats' in report
      ? [report.stats.expected, report.stats.unexpected]
      : [report.numPassedTests, report.numFailedTests]
  return { passed, failed: exitCode === 0 ? failed : Math.max(failed, 1) }
}

export function sum(tallies: Tally[]): Tally {
  return {
    passed: tallies.reduce((total, { passed }) => total + passed, 0),
    failed: tallies.reduce((total, { failed }) => total + failed, 0),
  }
}
