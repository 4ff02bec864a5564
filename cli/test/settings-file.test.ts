import { mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { parse } from 'dotenv'
import { afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { createProgram } from '../src/program'
import { checkSettingNames } from '../src/setting-names'
import { loadSettingsFile } from '../src/settings-file'
import { expectOneLine, newFolder } from './support'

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
    /^\S+, line 3: HOMECAM_SMTP_PASSWORD holds a #\. Put single quotes around its value\.$/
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

/** Starts as the command does, in a folder whose .env is `content`, or is made by it. */
function start(content?, env = {}) {
  const dir = newFolder()
  if (typeof content === 'function') content(join(dir, '.env'))
  else if (content) writeFileSync(join(dir, '.env'), content)
  const before = { env: process.env, cwd: process.cwd() }
  process.env = { ...env }
  process.chdir(dir)
  try {
    const places = loadSettingsFile()
    checkSettingNames(createProgram(), places)
    return process.env
  } finally {
    process.env = before.env
    process.chdir(before.cwd)
  }
}

const utf16 = (text) => Buffer.from(text, 'utf16le')
const DATA = 'HOMECAM_DATA=/mnt/hunter2\n'

test.each([
  ['UTF-16', utf16(`\ufeff${DATA}`), /line 1: .*UTF-8/],
  ['UTF-16 that starts with a comment', utf16(`# Ours\n${DATA}`), /line 1: .*UTF-8/],
  ['big-endian UTF-16', utf16(`\ufeff${DATA}`).swap16(), /line 1: .*UTF-8/],
  ['a line added in UTF-16', Buffer.concat([Buffer.from('A=1\n'), utf16(DATA)]), /line 2: .*UTF-8/],
  ['a value in Latin-1', Buffer.from('HOMECAM_DATA=/hunter2é', 'latin1'), /line 1: .*UTF-8/],
  ['no =', '\nHOMECAM_DATA /mnt/hunter2', /line 2: This is no setting/],
  ['a name alone', 'HOMECAM_DATA', /line 1: This is no setting/],
  ['a command', `set ${DATA}`, /line 1: This is no setting/],
  ['a wrapped value', 'HOMECAM_DATA=\r\n/mnt/hunter2', /line 2: This is no setting/],
  ['curly quotes', 'HOMECAM_DATA=“/mnt/hunter2”', /line 1: HOMECAM_DATA has a quote/],
  ['an open quote', "HOMECAM_DATA='/mnt/hunter2\nA=1", /line 1: HOMECAM_DATA has a quote/],
  ['a quote that closes too late', `A='1\n${DATA}# The kids'`, /line 1: This runs into/],
  ['two lines in one', `A='1'${DATA}`, /line 1: This runs into/],
  ['a second source', "HOMECAM_SOURCE='a\nb'\nHOMECAM_SOURCE=hunter2", /line 3: .*set .*line 1/],
  ['a second folder', `${DATA}export ${DATA}`, /line 2: HOMECAM_DATA is already set/],
  ['an unknown name', '\nHOMECAM_ZEBRA=hunter2', /line 2: HOMECAM_ZEBRA is no setting/],
  ['the name of another file', 'HOMECAM_ENV_FILE=hunter2', /line 1: .*only in the environment/],
])('a file with %s is refused by its line, unprinted', (_, content, cause) => {
  expect(() => start(content)).toThrow(new RegExp(`^(?!.*hunter2)\\.env, ${cause.source}`))
})

test('a .env that is there has to be readable', () => {
  expect(start()).toEqual({})
  expect(() => start((path) => mkdirSync(path))).toThrow(/EISDIR.*\.env/)
  expect(() => start((path) => symlinkSync('unmounted/settings', path))).toThrow(/ENOENT.*\.env/)
})

test("a .env that is Python's folder is passed over", () => {
  expect(start((path) => mkdirSync(join(path, 'bin'), { recursive: true }))).toEqual({})
})

test.each(['\n', '\r\n', '\r'])('a file shared with other programs is read, with %j', (end) => {
  const lines = [
    ...[
      '\ufeff# Ours',
      '; and theirs',
      '  ',
      'HOMECAM_PORT = 1 # not HOMECAM_PORT=2',
      'HOMECAM_LAN: true',
    ],
    ...['export HOMECAM_DIST=out', "HOMECAM_SOURCE='a.mp4", "b.mp4'", 'HOMECAM_TYPE="recorder"'],
    ...['KEY="-----BEGIN', 'ab/c+', '-----END"', 'PASSED_ON', 'TWICE=1', 'TWICE=2#3', "ODD='"],
    ...['HOMELAB_DATA=x', 'RUN="HOMECAM_PORT=2 homecam server"', 'HOMECAM_HOST=::'],
  ].join(end)
  const content = Buffer.concat([Buffer.from(lines + end), Buffer.from('# é\nB=é', 'latin1')])
  const env = start(content, { HOMECAM_HOST: '::1' })
  expect(env).toEqual({ ...parse(content), HOMECAM_HOST: '::1' })
  expect(env).toMatchObject({ HOMECAM_PORT: '1', HOMECAM_SOURCE: 'a.mp4\nb.mp4', TWICE: '2' })
})

test('.env.example is read with every setting switched on', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')
  expect(start(example)).toEqual({})
  expect(start(example.replaceAll('# HOMECAM_', 'HOMECAM_')).HOMECAM_PORT).toBe('8470')
})

test.each([
  ...['HOMECAM_DTA', 'HOMECAM_DAAT', 'HOMECAM_DATA_DIR', 'HOMECAM_DATADIR', 'HOMECAM__DATA'],
  ...['homecam_data', 'HOMECAM-DATA', 'HOME_CAM_DATA', 'HOMCAM_DATA', 'HOEMCAM_DATA'],
])('%s stops the command, in the file and in the environment', (name) => {
  const report = `${name} is no setting. The nearest is HOMECAM_DATA.`
  expect(() => start(`${name}=/mnt`)).toThrow(`.env, line 1: ${report}`)
  expect(() => start('', { [name]: '/mnt' })).toThrow(`The environment: ${report}`)
})

test('a name in the environment that is like none of ours is only reported', () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {})
  onTestFinished(() => warn.mockRestore())
  start('', { HOMECAM_IMAGE_TAG: '1', HOMECAM_IN_NAMESPACE: '1', HOMECAM_JSON: '1', HOME: '/' })
  expect(warn.mock.calls).toEqual([[expect.stringMatching(/IMAGE_TAG .* nearest is HOMECAM_/)]])
})

test.each(['HOMECAM_BIN', 'HOMECAM_PID', 'HOMECAM_HOME'])("a script's %s stops nothing", (name) => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {})
  onTestFinished(() => warn.mockRestore())
  expect(start('', { [name]: '1' })).toEqual({ [name]: '1' })
  expect(warn).toHaveBeenCalledOnce()
})

test('the server makes no folder when its settings are not understood', async () => {
  const [HOME, HOMECAM_ENV_FILE] = [newFolder(), join(newFolder(), 'server.env')]
  writeFileSync(HOMECAM_ENV_FILE, utf16(`\ufeffHOMECAM_DATA=${newFolder()}\r\n`))
  const args = ['server', '--port', '0']
  await expectOneLine(args, /server\.env, line 1: .*UTF-8/, { HOME, HOMECAM_ENV_FILE })
  await expectOneLine(args, /nearest is HOMECAM_DATA\./, { HOME, HOMECAM_DAT: newFolder() })
  expect(readdirSync(HOME)).toEqual([])
})
