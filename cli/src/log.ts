import { isDiskFull } from '@homecam/camera/user-error'
import { pino } from 'pino'

/** A full disk fails the same thing again and again. */
const REPEAT_AFTER_MS = 10 * 60_000

// A log on a full disk loses lines, which is no reason to end the program.
process.stderr.on('error', () => {})

interface Entry {
  time: number
  msg?: string
  device?: string
  err?: { message?: string }
}

/** Plain lines on stderr, which leaves stdout to results. */
export function createLog(level: string) {
  const saidAt = new Map<string, number>()

  function write(json: string) {
    const entry = JSON.parse(json) as Entry
    if (!isDiskFull(entry.err)) return process.stderr.write(toLine(entry))
    const subject = `${entry.device} ${entry.msg}`
    if (entry.time - (saidAt.get(subject) ?? -Infinity) < REPEAT_AFTER_MS) return
    saidAt.set(subject, entry.time)
    process.stderr.write(toLine(entry), (error) => error && saidAt.delete(subject))
  }

  return pino({ level, base: null }, { write })
}

function toLine({ time, device, msg, err }: Entry) {
  const parts = new Set([device, msg, err?.message].filter(Boolean))
  return `${new Date(time).toTimeString().slice(0, 8)} ${[...parts].join(': ')}\n`
}
