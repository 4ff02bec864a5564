import { openSource, serverOrigin } from '@homecam/camera/probe'
import { holds, outcomeOf } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createProgram } from '../src/program'

const SECRET = /hunter|sesame/i

/** Addresses with a secret in the login, the path or the query, and one slip outside the secret. */
function mistyped(...schemes: string[]) {
  const secrets = fc
    .constantFrom('', '@', '/', '#', '?', ':', "'", ' ', '\n', '.', '&', '%')
    .map((sign) => `Hunter${sign}sesame`)
  const hosts = fc.constantFrom(
    '127.0.0.1:9555',
    '127.0.0.1',
    'localhost',
    'cam.localhost',
    '[::1]'
  )
  const layouts = fc.constantFrom(
    'admin:*@HOST/live',
    'admin:*@HOST',
    'HOST/user=admin&password=*',
    'HOST/user=admin_password=*_channel=1.sdp',
    'HOST/live?user=admin&pwd=*',
    'HOST?token=*',
    'HOST/live/Hunter2sesame/1.mp4'
  )
  const starts = fc
    .tuple(
      fc.constantFrom(...schemes),
      fc.constantFrom('://', '://', ':/', '//', ':', ':///', ';//', ':\\\\')
    )
    .map((parts) => parts.join(''))
  const slips = fc.tuple(fc.constantFrom(...'/?&:'), fc.constantFrom('', ' ', ...'&;,\\/'))
  return (
    fc
      .tuple(
        fc.oneof(starts, fc.constantFrom('', '//', '/', '"', 'htp://')),
        layouts,
        hosts,
        secrets,
        fc.option(slips, { freq: 2 })
      )
      .map(([start, layout, host, secret, slip]) => {
        const typed = slip ? layout.replace(...slip) : layout
        return start + typed.replace('HOST', host).replace('*', () => secret)
      })
      // That is the path of a file, which has to be named.
      .filter((text) => !/^\/\w[^:=]*\.mp4$/.test(text))
  )
}

test('no mistyped source is named with its secret', async () => {
  await holds(
    fc.asyncProperty(mistyped('rtsp', 'RTSPS', 'onvif', 'http'), async (text) => {
      const said = await openSource(text).then(({ label }) => label, String)
      expect(said).not.toMatch(SECRET)
    }),
    1000
  )
})

test('no mistyped server is named with its secret', () => {
  holds(
    fc.property(mistyped('http', 'https'), (text) => {
      const { value, error } = outcomeOf(() => serverOrigin(text))
      expect(value ?? error.message).not.toMatch(SECRET)
    }),
    1000
  )
})

/** What the command line is refused with, or else the options that its command would get. */
function parsed(args: string[]) {
  const program = createProgram()
  let outcome = ''
  for (const command of [program, ...program.commands]) {
    command.exitOverride().configureOutput({ writeErr: (text) => (outcome += text) })
  }
  for (const command of program.commands) {
    command.action(() => void (outcome += JSON.stringify([command.opts(), command.args])))
  }
  const { error } = outcomeOf(() => program.parse(args, { from: 'user' }))
  return outcome || error.message
}

test('no usage error quotes a secret', () => {
  const places = fc.constantFrom(
    (text) => [text],
    (text) => ['camera', text],
    (text) => ['camera', `--sorce=${text}`],
    (text) => ['camera', `--source ${text}`],
    (text) => ['camera', `-s${text}`],
    ...[
      '--port',
      '--log-level',
      '--public-address',
      '--relay-host',
      '--ntfy-url',
      '--public-url',
    ].map((flag) => (text) => ['server', flag, text]),
    ...['--card-size', '--bind-address'].map((flag) => (text) => ['camera', flag, text])
  )
  holds(
    fc.property(places, mistyped('rtsp', 'https'), (place, text) => {
      expect(parsed(place(text))).not.toMatch(SECRET)
    }),
    400
  )
})

test('a usage error still says what is wrong', () => {
  expect(parsed(['camra'])).toMatch(/'camra'.*Did you mean camera/s)
  expect(parsed(['server', '--s3-ur'])).toMatch(/'--s3-ur'.*Did you mean --s3-url/s)
  expect(parsed(['server', '--port', 'x'])).toMatch(/'--port <port>' is invalid. A port is/)
})

test.each(['camera --data', 'camera --card', 'camera --speaker', 'server --host', 'restore'])(
  '%s takes no URL',
  (words) => {
    for (const text of ['rtsp://cam/hunter', 'me:hunter@cam', '127.0.0.1:9555/pwd=hunter']) {
      expect(parsed([...words.split(' '), text])).toMatch(/^(?!.*hunter).*looks like/)
    }
  }
)

test.each([
  ['camera', '--card', '/run/gvfs/smb-share:server=nas,user=ana@home'],
  ['camera', '--data', '192.168.1.20/data'],
  ['camera', '--speaker', 'alsa:plughw:CARD=PCH,DEV=0'],
  ['server', '--trust-proxy', 'fd00::/8'],
  ['server', '--mail-from', 'Home <cam@example.com>'],
  ['server', '--smtp-password', 'a://b:c@d'],
])('%s %s takes %s', (...args) => {
  expect(parsed(args)).toContain(args[2])
})
