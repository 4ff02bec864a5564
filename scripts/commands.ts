import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { constants } from 'node:os'
import { createInterface } from 'node:readline'
import { UserError } from '@homecam/protocol'
import { ROOT } from './paths'

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const
const LAST_OUTPUT_MS = 2000

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }

export interface RunOptions {
  cwd?: string
  env?: Record<string, string>
  /** Sends the command's output to stderr, which keeps stdout for the product's own. */
  aside?: boolean
  /** Goes before each line of output, for a command that runs beside others. */
  label?: string
}

/** The user stopped a command. Nothing more is started. */
export class Interrupted extends Error {
  constructor(readonly exitCode: number) {
    super('Interrupted')
  }
}

/** Resolves with the exit code. A stop signal is passed on, and the command is waited for. */
export async function run([command, ...args]: string[], options: RunOptions = {}) {
  const child = spawn(command!, args, {
    cwd: options.cwd ?? ROOT,
    env: { ...process.env, ...options.env },
    stdio: options.label
      ? ['ignore', 'pipe', 'pipe']
      : ['inherit', options.aside ? process.stderr : 'inherit', 'inherit'],
  })
  const outputs = [child.stdout, child.stderr].filter((output) => output !== null)
  for (const input of outputs) {
    createInterface({ input }).on('line', (line) => console.log(`[${options.label}]`, line))
  }
  let interrupted = false
  const passOn = (signal: NodeJS.Signals) => {
    if (!interrupted) child.kill(signal)
    interrupted = true
  }
  for (const signal of STOP_SIGNALS) process.on(signal, passOn)
  // A process that the command left behind would hold its output open for ever.
  child.once('exit', () => {
    setTimeout(() => outputs.forEach((output) => output.destroy()), LAST_OUTPUT_MS).unref()
  })
  const [code, signal] = (await once(child, 'close')) as [number | null, NodeJS.Signals]
  for (const signal of STOP_SIGNALS) process.off(signal, passOn)

  const exitCode = code ?? 128 + constants.signals[signal]
  if (interrupted) throw new Interrupted(exitCode)
  return exitCode
}

/** A set-up command, which has to succeed. */
export async function prepare(title: string, command: string[], options: RunOptions = {}) {
  announce(title)
  const exitCode = await run(command, { ...options, aside: true })
  if (exitCode !== 0) throw new UserError(`This failed: ${command.join(' ')}`)
}

/** Like `Promise.all`, but a failure too waits for the rest, so that no command is left running. */
export async function together<T>(jobs: Promise<T>[]) {
  await Promise.allSettled(jobs)
  return Promise.all(jobs)
}

export function announce(text: string) {
  console.error(`> ${text}`)
}
