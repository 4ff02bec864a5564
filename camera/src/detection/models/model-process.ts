import { fork, type ChildProcess } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'
import pLimit from 'p-limit'
import { WORKER } from './files'
import type { Job, Reply } from './messages'

/** The one process in which the models of all this program's devices run. It starts on demand. */
class ModelProcess {
  private child?: ChildProcess
  private users = new Set<object>()
  private pending = new Map<number, (reply: Reply) => void>()
  private nextId = 0
  private line = pLimit(1)

  async run(user: object, job: Job) {
    this.users.add(user)
    const child = (this.child ??= this.start())
    const id = this.nextId++
    const reply = await new Promise<Reply>((resolve) => {
      this.pending.set(id, resolve)
      child.send({ ...job, id })
    })
    this.pending.delete(id)
    if ('error' in reply) throw new Error(reply.error)
    return reply.score
  }

  /** While channels wait for each other, each turn is followed by a rest as long as itself. */
  inTurn(work: () => Promise<void>) {
    return this.line(async () => {
      const start = performance.now()
      await work()
      if (this.child && this.line.pendingCount > 0) {
        await sleep(performance.now() - start, undefined, { ref: false })
      }
    })
  }

  /** The process ends with its last user. */
  release(user: object) {
    this.users.delete(user)
    if (this.child && this.users.size === 0) this.end(this.child, 'The models were switched off')
  }

  private start() {
    const { file, ...options } = WORKER
    const child = fork(file, {
      ...options,
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    })
    child.on('message', (reply: Reply) => this.pending.get(reply.id)?.(reply))
    child.on('error', ({ message }) => this.end(child, message))
    child.on('exit', (code, signal) => this.end(child, `The models ended with ${signal ?? code}`))
    return child
  }

  private end(child: ChildProcess, error: string) {
    if (child !== this.child) return
    this.child = undefined
    child.kill('SIGKILL')
    for (const [id, settle] of this.pending) settle({ id, error })
  }
}

export const modelProcess = new ModelProcess()
