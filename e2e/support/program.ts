import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process'
import { once } from 'node:events'
import { descendantsOf, expectGone } from './processes'
import { waitFor } from './wait'

/** Long enough for a busy machine to paint the demo's five scenes. */
const PATIENCE_MS = 120_000
const STOP_TIMEOUT_MS = 20_000

const running = new Set<ChildProcessWithoutNullStreams>()
process.on('exit', () => running.forEach((child) => child.kill()))

export interface ProgramOptions {
  name: string
  command: string[]
  cwd?: string
  env?: Record<string, string>
  /** Runs after each start, and resolves when the program is ready for use. */
  onStart?(program: Program): Promise<unknown>
}

/** A child process that a test can stop, kill and start again. */
export class Program {
  /** Everything that it has printed, over all of its runs. */
  log = ''
  /** What the present run has printed on stdout. */
  stdout = ''
  child!: ChildProcessWithoutNullStreams

  constructor(readonly options: ProgramOptions) {}

  get isRunning() {
    return this.child.pid !== undefined && this.child.exitCode === null && !this.child.signalCode
  }

  async start() {
    const [command, ...args] = this.options.command
    const env = { ...environmentWithoutSettings(), ...this.options.env }
    this.stdout = ''
    this.child = spawn(command!, args, { cwd: this.options.cwd, env })
    stopWithThisProcess(this.child)
    this.child.stdout.setEncoding('utf8').on('data', (text: string) => {
      this.stdout += text
      this.log += text
    })
    this.child.stderr.setEncoding('utf8').on('data', (text: string) => (this.log += text))
    for (const emitter of [this.child, this.child.stdin]) {
      emitter.on('error', (error: Error) => (this.log += `${error.message}\n`))
    }
    await this.options.onStart?.(this)
  }

  /** Like `waitFor`, but it fails at once, with the program's output, if the program ends. */
  waitUntil<Value>(what: string, look: () => Value | Promise<Value>) {
    const lookWhileRunning = async () => {
      const value = await look()
      if (!value && !this.isRunning) throw new Error(`It ended before ${what}`)
      return value
    }
    return waitFor(what, lookWhileRunning, PATIENCE_MS).catch((error: Error) => {
      throw new Error(`${this.options.name}: ${error.message}. Its output:\n${this.log}`)
    })
  }

  waitForStdout(pattern: RegExp) {
    return this.waitUntil(`the output ${pattern}`, () => pattern.exec(this.stdout))
  }

  /** Fails if the program does not end, or leaves a process behind. */
  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (!this.isRunning) return
    const descendants = descendantsOf(this.child.pid!)
    this.child.kill(signal)
    this.child.kill('SIGCONT')
    this.child.stdin.end()
    try {
      await waitFor(`${this.options.name} to stop`, () => !this.isRunning, STOP_TIMEOUT_MS)
    } finally {
      this.child.kill('SIGKILL')
      await expectGone(descendants)
    }
  }

  kill() {
    return this.stop('SIGKILL')
  }

  /** Unlike `kill`, it does not first look for child processes, so the moment is exact. */
  async crash() {
    if (!this.isRunning) throw new Error(`${this.options.name} has ended by itself:\n${this.log}`)
    this.child.kill('SIGKILL')
    await once(this.child, 'exit')
  }

  async restart() {
    await this.stop()
    await this.start()
  }

  /** The program goes silent with its sockets open, until `resume`. */
  freeze() {
    this.child.kill('SIGSTOP')
  }

  resume() {
    this.child.kill('SIGCONT')
  }
}

/** For a test run or benchmark that crashes before it closes its rig. */
function stopWithThisProcess(child: ChildProcessWithoutNullStreams) {
  running.add(child)
  child.once('exit', () => running.delete(child))
}

/** A developer's own settings must not reach the programs under test. */
function environmentWithoutSettings() {
  const entries = Object.entries(process.env)
  return Object.fromEntries(entries.filter(([name]) => !/^(HOMECAM|MTX)_/.test(name)))
}
