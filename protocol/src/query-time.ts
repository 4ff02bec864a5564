import { z } from 'zod'

/** A later year is written with a plus sign, which sorts before every digit. */
const LATEST = Date.parse('9999-12-31T23:59:59.999Z')

/** A time in any zone, turned into UTC text that can be compared with stored times. */
export const queryTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => new Date(Math.min(Date.parse(time), LATEST)).toISOString())
