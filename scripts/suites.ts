import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { announce, run, type RunOptions } from './commands'
import { DIST, IN_NAMESPACE, MOBILE, tool } from './paths'
import { countResults, sum, type Tally } from './tally'

const REPORTS = path.join(DIST, '.reports')
const TALLIES = path.join(DIST, '.tallies')

/** Gives the command that runs the suite and writes a JSON report to `report`. */
type Suite = (report: string) => RunOptions & { command: string[] }

export const EVERYDAY_SUITES: Record<string, Suite> = {
  unit: vitest('vitest.config.ts'),
  app: (report) => ({ command: [tool('jest'), '--json', `--outputFile=${report}`], cwd: MOBILE }),
  browser: playwright('e2e/playwright.config.ts'),
}

export const SYSTEM_SUITES: Record<string, Suite> = {
  system: inNamespace(vitest('vitest.system.config.ts')),
  'storage-elsewhere': inNamespace(vitest('server/vitest.elsewhere.config.ts')),
  'system-browser': inNamespace(playwright('e2e/playwright.system.config.ts')),
  // Outside the namespace, because npm needs its registry.
  install: vitest('e2e/vitest.install.config.ts'),
}

/** Runs every suite, also after a failure, and resolves with the exit code. */
export async function runSuites(suites: Record<string, Suite>) {
  const tallies: Tally[] = []
  for (const [name, suite] of Object.entries(suites)) tallies.push(await runSuite(name, suite))
  return printTotal(tallies)
}

/** Totals the suites that ran in this build folder, and the failed checks that have no report. */
export function totalOfAllSuites(failedChecks: number) {
  const files = existsSync(TALLIES) ? readdirSync(TALLIES) : []
  const tallies = files.map((name) => readJson(path.join(TALLIES, name)) as Tally)
  const { failed } = sum(tallies)
  return printTotal([...tallies, { passed: 0, failed: failed > 0 ? 0 : failedChecks }])
}

async function runSuite(name: string, suite: Suite) {
  const report = path.join(REPORTS, `${name}.json`)
  for (const folder of [REPORTS, TALLIES]) mkdirSync(folder, { recursive: true })
  rmSync(report, { force: true })

  announce(`Running the ${name} tests`)
  const { command, ...options } = suite(report)
  const exitCode = await run(command, options)
  const tally = countResults(existsSync(report) ? readJson(report) : undefined, exitCode)
  writeFileSync(path.join(TALLIES, `${name}.json`), JSON.stringify(tally))
  return tally
}

function printTotal(tallies: Tally[]) {
  const { passed, failed } = sum(tallies)
  console.log(`${passed} passed, ${failed} failed`)
  return failed > 0 ? 1 : 0
}

function vitest(config: string): Suite {
  const reporters = ['--reporter=default', '--reporter=json']
  return (report) => ({
    command: [tool('vitest'), 'run', '-c', config, ...reporters, `--outputFile.json=${report}`],
  })
}

function playwright(config: string): Suite {
  return (report) => ({
    command: [tool('playwright'), 'test', '-c', config, '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  })
}

function inNamespace(suite: Suite): Suite {
  return (report) => {
    const { command, ...options } = suite(report)
    return { ...options, command: [...IN_NAMESPACE, ...command] }
  }
}

function readJson(file: string) {
  return JSON.parse(readFileSync(file, 'utf8'))
}
