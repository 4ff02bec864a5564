import { UserError } from '@homecam/camera/user-error'
import type { Command } from 'commander'
import leven from 'leven'
import type { Places } from './settings-file'

const PREFIX = /^HOMECAM[_.-]/i
const FILE_VARIABLE = 'HOMECAM_ENV_FILE'
/** The build and the tests read these, and hand them down. */
const FOR_DEVELOPMENT = ['HOMECAM_CHROMIUM', 'HOMECAM_DIST', 'HOMECAM_IN_NAMESPACE']
const MAX_SLIPS = 2

/**
 * A mistyped name would leave its setting at the default, such as a new, empty folder, so it stops
 * the command. Only a name in the environment that is like none of ours may be somebody's own.
 */
export function checkSettingNames(program: Command, places: Places) {
  if (places.has(FILE_VARIABLE)) {
    throw new UserError(
      `${places.get(FILE_VARIABLE)}: ${FILE_VARIABLE} works only in the environment.`
    )
  }
  const known = [...new Set(variablesOf(program)), FILE_VARIABLE]
  for (const name of new Set([...places.keys(), ...Object.keys(process.env)])) {
    if (known.includes(name) || FOR_DEVELOPMENT.includes(name)) continue
    // HOMCAM_DATA is meant for us, and HOMELAB_DATA is not.
    const isOurs = PREFIX.test(name) || known.some((each) => isOneSlipFrom(name, each))
    if (!isOurs) continue
    const nearest = nearestTo(name, known)
    const place = places.get(name) ?? 'The environment'
    const message = `${place}: ${name} is no setting. The nearest is ${nearest}.`
    if (places.has(name) || resembles(name, nearest)) throw new UserError(message)
    console.warn(`homecam: ${message}`)
  }
}

/** Of every command, since they share one file. */
function variablesOf({ options, commands }: Command): string[] {
  return [...options.flatMap(({ envVar }) => envVar ?? []), ...commands.flatMap(variablesOf)]
}

/** Every variable meets every setting at each start, so the cheap comparison goes first. */
function isOneSlipFrom(name: string, known: string) {
  return (
    Math.abs(lettersOf(name).length - lettersOf(known).length) <= 1 && distance(name, known) <= 1
  )
}

function nearestTo(name: string, known: string[]) {
  const byDistance = known.toSorted((a, b) => distance(name, a) - distance(name, b))
  return byDistance.find((each) => resembles(name, each)) ?? byDistance[0]!
}

/** As HOMECAM_DTA and HOMECAM_DATA_DIR do HOMECAM_DATA, and HOMECAM_S3 does HOMECAM_S3_URL. */
function resembles(name: string, known: string) {
  const allowed = Math.min(MAX_SLIPS, known.replace(PREFIX, '').length / 3)
  return (
    distance(name, known) <= allowed ||
    lettersOf(name).startsWith(lettersOf(known)) ||
    known.startsWith(`${name}_`)
  )
}

/** Two letters that changed places are one slip. */
function distance(name: string, known: string) {
  const [typed, meant] = [lettersOf(name), lettersOf(known)]
  const edits = leven(typed, meant)
  return edits === 2 && [...typed].sort().join() === [...meant].sort().join() ? 1 : edits
}

function lettersOf(name: string) {
  return name.toUpperCase().replace(/[_.-]/g, '')
}
