import path from 'node:path'
import { UserError } from '@homecam/protocol'
import { build } from './build'
import { EXPO_ENV, Interrupted, run, together } from './commands'
import { installFromConda, installPackages, type PackageName } from './install'
import { CACHE, HOMECAM, IN_NAMESPACE, MOBILE, ROOT, USER_FOLDER, tool } from './paths'
import { CONDA_PROGRAMS, type CondaPackage } from './programs'
import { EVERYDAY_SUITES, SYSTEM_SUITES, runSuites, totalOfAllSuites } from './suites'

const TEST_PACKAGES: PackageName[] = ['ffmpeg', 'chromium', 'procps', 'openssl']
const SYSTEM_TEST_PACKAGES: PackageName[] = [
  ...TEST_PACKAGES,
  'firefox',
  'coturn',
  'iproute2',
  'nftables',
  'socat',
  'caddy',
  'pgbouncer',
]
const DEV_SERVER_PORT = '8470'
const DEV_APP_PORT = '8081'

/** Each task resolves with the exit code. */
const TASKS: Record<string, (args: string[]) => Promise<number>> = {
  async start(args) {
    await installPackages(['ffmpeg'])
    await build()
    return run([process.execPath, HOMECAM, 'demo', ...args], { cwd: USER_FOLDER })
  },

  async build(parts) {
    await build(parts)
    return 0
  },

  prepare: () => build().then(() => 0),

  async test() {
    await installPackages(TEST_PACKAGES)
    await build(['program'])
    return runSuites(EVERYDAY_SUITES)
  },

  async 'test:system'() {
    await prepareSystemTests()
    return runSuites(SYSTEM_SUITES)
  },

  async bench(args) {
    await prepareSystemTests()
    return run([...IN_NAMESPACE, tool('tsx'), 'e2e/bench/index.ts', ...args])
  },

  async dev() {
    await installPackages(['ffmpeg'])
    return run([tool('concurrently'), '--kill-others', 'npm:dev:server', 'npm:dev:mobile'])
  },

  async 'dev:server'(args) {
    await installPackages(['ffmpeg'])
    const watch = [tool('tsx'), 'watch', '--clear-screen=false', path.join(ROOT, 'cli/src/main.ts')]
    return run([...watch, 'demo', ...args], {
      cwd: USER_FOLDER,
      env: {
        HOMECAM_PORT: DEV_SERVER_PORT,
        HOMECAM_ALLOW_ORIGIN: `http://localhost:${DEV_APP_PORT}`,
      },
    })
  },

  'dev:mobile'(args) {
    const options = args.length > 0 ? args : ['--localhost']
    return run([tool('expo'), 'start', '--web', '--port', DEV_APP_PORT, ...options], {
      cwd: MOBILE,
      env: {
        ...EXPO_ENV,
        BROWSER: 'none',
        EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${DEV_SERVER_PORT}`,
      },
    })
  },

  'build:phones'() {
    const platforms = ['--platform', 'ios', '--platform', 'android']
    // React Native ships Hermes's compiler for Linux on x64 only.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []
    const output = ['--output-dir', path.join(CACHE, 'phone-bundles')]
    return run([tool('expo'), 'export', ...platforms, ...bytecode, ...output], {
      cwd: MOBILE,
      env: EXPO_ENV,
    })
  },

  total: async ([failedSteps]) => totalOfAllSuites(Number(failedSteps)),
}

const [name = '', ...args] = process.argv.slice(2)
try {
  const task = TASKS[name]
  if (!task) throw new UserError(`Name one of these tasks: ${Object.keys(TASKS).join(', ')}`)
  process.exitCode = await task(args)
} catch (error) {
  if (error instanceof Interrupted) process.exit(error.exitCode)
  console.error(error instanceof UserError ? error.message : error)
  process.exit(1)
}

async function prepareSystemTests() {
  await together([installPackages(SYSTEM_TEST_PACKAGES), installCondaPrograms()])
  await build()
}

async function installCondaPrograms() {
  for (const name of Object.keys(CONDA_PROGRAMS) as CondaPackage[]) await installFromConda(name)
}
