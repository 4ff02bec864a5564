import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Program, type ProgramOptions } from './program'

/** Owns the programs and the temporary files of one test or benchmark. */
export class Rig {
  readonly programs: Program[] = []
  readonly root = mkdtempSync(path.join(tmpdir(), 'homecam-test-'))

  file(name: string) {
    return path.join(this.root, name)
  }

  newFolder(name: string) {
    return mkdtempSync(this.file(`${name}-`))
  }

  async start(options: ProgramOptions) {
    const program = new Program({ cwd: this.root, ...options })
    this.programs.push(program)
    await program.start()
    return program
  }

  /** Stops everything, the newest first. Fails if a program hangs or leaves a process behind. */
  async close() {
    const failures: Error[] = []
    for (const program of this.programs.toReversed()) {
      await program.stop().catch((error: Error) => failures.push(error))
    }
    rmSync(this.root, { recursive: true, force: true })
    if (failures.length > 0) throw new Error(failures.map(({ message }) => message).join('\n'))
  }
}
