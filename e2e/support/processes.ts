import { execFileSync } from 'node:child_process'
import { waitFor } from './wait'

export interface ProcessEntry {
  pid: number
  parent: number
  command: string
}

export function descendantsOf(pid: number, all = runningProcesses()): ProcessEntry[] {
  const children = all.filter(({ parent }) => parent === pid)
  return [...children, ...children.flatMap((child) => descendantsOf(child.pid, all))]
}

/** Fails if any of these processes stays, and then ends them, so that no other test suffers. */
export async function expectGone(processes: ProcessEntry[]) {
  const left = () =>
    runningProcesses().filter((running) =>
      processes.some(({ pid, command }) => pid === running.pid && command === running.command)
    )
  try {
    await waitFor('processes to end', () => left().length === 0, 15_000)
  } catch {
    const stayed = left()
    for (const { pid } of stayed) process.kill(pid, 'SIGKILL')
    throw new Error(`Left running:\n${stayed.map(({ command }) => command).join('\n')}`)
  }
}

function runningProcesses(): ProcessEntry[] {
  const table = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,stat=,args='], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
  return [...table.matchAll(/^\s*(\d+)\s+(\d+)\s+([^Z\s]\S*)\s+(.*)$/gm)].map((row) => ({
    pid: Number(row[1]),
    parent: Number(row[2]),
    command: row[4]!,
  }))
}
