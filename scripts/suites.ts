import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { run, together, type RunOptions } from './commands'
import { DIST, IN_NAMESPACE, MOBILE, tool } from './paths'
import { countResults, sum, type Tally } from './tally'

const REPORTS = path.join(DIST, '.reports')
const TALLIES = path.join(DIST, '.tallies')
/** Gives way to video, which plays in real time. At a lower priority, tests starve and time out. */
const NICE = ['nice', '-n', '4']

/** Gives the command that runs the suite and writes a JSON report to `report`. */
type Suite = (report: string) => RunOptions & { command: string[]; first?: string[] }

interface Result extends Tally {
  name: string
  seconds: number
}

export const EVERYDAY_SUITES: Record<string, Suite> = {
  browser: afterBuild(playwright('e2e/playwright.config.ts')),
  unit: vitest('vitest.config.ts'),
  app: under(NICE, jest()),
}

export const SYSTEM_SUITES: Record<string, Suite> = {
  'system-browser': under(IN_NAMESPACE, playwright('e2e/playwright.system.config.ts')),
  system: under(IN_NAMESPACE, vitest('vitest.system.config.ts')),
  'storage-elsewhere': under([...NICE, ...IN_NAMESPACE], vitest('vitest.elsewhere.config.ts')),
  // Outside the namespace, because npm needs its registry.
  install: under(NICE, vitest('e2e/vitest.install.config.ts')),
}

/** Runs the suites side by side, and resolves with the exit code. Each fits its workers to the cores. */
export async function runSuites(suites: Record<string, Suite>) {
  return printTotal(await together(Object.entries(suites).map((entry) => runSuite(...entry))))
}

/** Totals the suites that ran in this build folder, and the failed checks that have no report. */
export function totalOfAllSuites(failedChecks: number) {
  const files = existsSync(TALLIES) ? readdirSync(TALLIES) : []
  const results = files.map((name) => readJson(path.join(TALLIES, name)) as Result)
  return printTotal(results, failedChecks)
}

async function runSuite(name: string, suite: Suite): Promise<Result> {
  const report = path.join(REPORTS, `${name}.json`)
  for (const folder of [REPORTS, TALLIES]) mkdirSync(folder, { recursive: true })
  rmSync(report, { force: true })

  const started = performance.now()
  const { first, command, ...options } = { ...suite(report), label: name }
  const exitCode = (first && (await run(first, options))) || (await run(command, options))
  const result = {
    name,
    seconds: Math.round((performance.now() - started) / 1000),
    ...countResults(existsSync(report) ? readJson(report) : undefined, exitCode),
  }
  writeFileSync(path.join(TALLIES, `${name}.json`), JSON.stringify(result))
  return result
}

function printTotal(results: Result[], failedChecks = 0) {
  for (const { name, passed, failed, seconds } of results) {
    const outcome = failed > 0 ? `FAILED ${failed} of ${passed + failed}` : `passed all ${passed}`
    console.log(`${name}: ${outcome} tests in ${seconds} s`)
  }
  const total = sum(results)
  const failed = total.failed || failedChecks
  console.log(`${total.passed} passed, ${failed} failed`)
  return failed > 0 ? 1 : 0
}

function vitest(config: string): Suite {
  const reporters = ['--reporter=default', '--reporter=json']
  return (report) => ({
    command: [tool('vitest'), 'run', '-c', config, ...reporters, `--outputFile.json=${report}`],
  })
}

function jest(): Suite {
  return (report) => ({
    command: [tool('jest'), '--json', `--outputFile=${report}`],
    cwd: MOBILE,
    // Rendering makes much short-lived garbage.
    env: { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64` },
  })
}

function playwright(config: string): Suite {
  return (report) => ({
    command: [tool('playwright'), 'test', '-c', config, '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  })
}

function afterBuild(suite: Suite): Suite {
  return (report) => ({ ...suite(report), first: [process.execPath, 'scripts/run.js', 'build'] })
}

function under(prefix: string[], suite: Suite): Suite {
  return (report) => {
    const { command, ...options } = suite(report)
    return { ...options, command: [...prefix, ...command] }
  }
}

function readJson(file: string) {
  return JSON.parse(readFileSync(file, 'utf8'))
}
