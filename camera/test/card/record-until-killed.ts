import { pino } from 'pino'
import { Card } from '../../src/card/card'
import { FRAME_MS, slotAt, steadySource } from './support'

// Sound that is promised and never comes holds each picture back the longest.
const source = Object.assign(steadySource(1_000_000), { givesSound: false })
const log = pino({ level: 'silent' })
const options = {
  slot: await slotAt(process.argv[2]),
  ownerId: 'owner',
  limits: { minFreeBytes: 0 },
}
const card = await Card.open({ ...options, channels: [source], log, now: () => source.now })
setInterval(() => {
  if (source.now < 1_003_000) return source.step()
  const [span] = card.spans(0, { start: 0, end: Infinity })
  if (span?.end > 1_001_000) process.kill(process.pid, 'SIGKILL')
}, FRAME_MS / 10)
