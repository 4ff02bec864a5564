import { pino } from 'pino'

interface Entry {
  time: number
  msg?: string
  device?: string
  err?: { message?: string }
}

/** Plain lines on stderr, which leaves stdout to results. */
export function createLog(level: string) {
  return pino(
    { level, base: null },
    { write: (json) => process.stderr.write(toLine(JSON.parse(json))) }
  )
}

function toLine({ time, device, msg, err }: Entry) {
  const parts = new Set([device, msg, err?.message].filter(Boolean))
  return `${new Date(time).toTimeString().slice(0, 8)} ${[...parts].join(': ')}\n`
}
