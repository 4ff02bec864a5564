import { readFileSync } from 'node:fs'
import { UserError } from '@homecam/camera/user-error'
import { config } from 'dotenv'

const SETTING = /^[ \t\ufeff]*(?:export\s+)?(HOMECAM_\w+)[ \t]*=[ \t]*(.*)$/gm

/** Reads the file that HOMECAM_ENV_FILE names, or else .env if there is one. */
export function loadSettingsFile() {
  const named = process.env.HOMECAM_ENV_FILE
  const path = named || '.env'
  const { error, parsed = {} } = config({ quiet: true, path })
  if (error && named) throw error
  if (error) return

  for (const [, name, typed] of readFileSync(path, 'utf8').matchAll(SETTING)) {
    if (!isCutShort(typed!, parsed[name!] ?? '')) continue
    throw new UserError(`${name} in ${path} holds a #. Put single quotes around its value.`)
  }
}

/** dotenv ends an unquoted value at any #. Only one with a space on each side is meant that way. */
function isCutShort(typed: string, value: string) {
  const rest = typed.slice(value.length)
  const isComment = value ? /^\s+#\s/.test(rest) : /^#\s/.test(rest)
  return typed.startsWith(value) && /^\s*#/.test(rest) && !isComment
}
