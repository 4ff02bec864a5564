import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { afterEach, expect, test, vi } from 'vitest'
import { loadSettingsFile } from '../src/settings-file'
import { newFolder } from './support'

afterEach(() => void vi.unstubAllEnvs())

function passwordFrom(typed: string) {
  const file = join(newFolder(), 'server.env')
  writeFileSync(file, `# HOMECAM_PORT=1#2\r\nOTHER=\r\nHOMECAM_SMTP_PASSWORD=${typed}\r\n`)
  vi.stubEnv('HOMECAM_ENV_FILE', file)
  vi.stubEnv('HOMECAM_SMTP_PASSWORD', undefined)
  loadSettingsFile()
  return process.env.HOMECAM_SMTP_PASSWORD
}

test.each(['ab#cd', '#abcd', 'abcd#', 'ab #cd', "'ab#cd"])('%s is refused, unprinted', (typed) => {
  expect(() => passwordFrom(typed)).toThrow(
    /^HOMECAM_SMTP_PASSWORD in \S+ holds a #\. Put single quotes around its value\.$/
  )
})

test.each([
  ["'ab#cd'", 'ab#cd'],
  ['"#ab" #mail', '#ab'],
  ['abcd # for mail', 'abcd'],
  [' # none yet', ''],
])('%s is read whole', (typed, password) => {
  expect(passwordFrom(typed)).toBe(password)
})
