import { lstatSync, readdirSync, readFileSync } from 'node:fs'
import { UserError } from '@homecam/camera/user-error'
import { parse, populate } from 'dotenv'

/** One line, or as many as a value in quotes takes. */
const ENTRY = /^[^\n=#;]*=[ \t]*(['"`])(?:\\\1|(?!\1)[^])*\1[^\S\n]*(?:#.*)?$|^.+/gm
/** A comment, also as systemd writes it, or a bare name, which Compose passes on. */
const SETS_NOTHING = /^([#;]|$|(export\s+)?(?!HOMECAM)[A-Z][A-Z\d_]*$)/
const OPENING_QUOTE = /^['"`‘’“”„«]/
const SAVE_AS_UTF8 = 'is not UTF-8 text. Save the file as UTF-8.'

/** Where in the file each name stands, such as `.env, line 3`. */
export type Places = Map<string, string>

/**
 * Reads the file that HOMECAM_ENV_FILE names, or else .env if there is one. dotenv passes over
 * what it cannot read, so it gets one entry at a time. No message quotes a value.
 */
export function loadSettingsFile(): Places {
  const places: Places = new Map()
  const path = process.env.HOMECAM_ENV_FILE || (hasDotEnv() && '.env')
  if (!path) return places

  const text = read(path).replace(/\r\n?/g, '\n')
  const values: Record<string, string> = {}
  for (const { 0: entry, index } of text.matchAll(ENTRY)) {
    const place = `${path}, line ${text.slice(0, index).split('\n').length}`
    const refuse = (problem: string) => new UserError(`${place}: ${problem}`)
    if (entry.includes('\0')) throw refuse(`This ${SAVE_AS_UTF8}`)
    if (SETS_NOTHING.test(entry.trim())) continue
    const [name, value = ''] = Object.entries(parse(entry))[0] ?? []
    if (!name) throw refuse('This is no setting. Write NAME=value, or put # before it.')
    if (holdsNextSetting(entry, value)) {
      throw refuse('This runs into the next setting. Close its quotes, and end its line.')
    }
    if (name.startsWith('HOMECAM_')) {
      const problem = places.has(name) ? repeated(places.get(name)!) : problemOf(entry, value)
      if (problem) throw refuse(`${name} ${problem}`)
    }
    places.set(name, place)
    values[name] = value
  }
  populate(process.env as Record<string, string>, values)
  return places
}

/**
 * A folder with something in it is another program's, such as Python's. An empty one is what Docker
 * mounts for a missing file, and a link whose target is gone may lead to a disk that is not mounted.
 */
function hasDotEnv() {
  try {
    return !lstatSync('.env').isDirectory() || readdirSync('.env').length === 0
  } catch {
    return false
  }
}

function read(path: string) {
  try {
    return readFileSync(path, 'utf8')
  } catch (error) {
    throw new UserError(
      `Cannot read the settings (${(error as NodeJS.ErrnoException).code}) in ${path}`
    )
  }
}

function holdsNextSetting(entry: string, value: string) {
  const isQuoted = !typedValue(entry).startsWith(value)
  return (isQuoted ? /\n\s*HOMECAM_\w+=/ : /HOMECAM_\w+=/).test(value)
}

function repeated(first: string) {
  return `is already set (${first}). Keep one. Several values go in one pair of quotes, one to a line.`
}

function problemOf(entry: string, value: string) {
  const typed = typedValue(entry)
  if (value.includes('\ufffd')) return SAVE_AS_UTF8
  if (isCutShort(typed, value)) return 'holds a #. Put single quotes around its value.'
  if (OPENING_QUOTE.test(typed) && typed.startsWith(value) && OPENING_QUOTE.test(value)) {
    return "has a quote that is curly or not closed. Put a plain ' at each end of its value."
  }
}

function typedValue(entry: string) {
  return entry.replace(/^[^=:]*[=:]\s*/, '')
}

/** dotenv ends an unquoted value at any #. Only one with a space on each side is meant that way. */
function isCutShort(typed: string, value: string) {
  const rest = typed.slice(value.length)
  const isComment = value ? /^\s+#\s/.test(rest) : /^#\s/.test(rest)
  return typed.startsWith(value) && /^\s*#/.test(rest) && !isComment
}
