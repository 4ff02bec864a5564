import { readdirSync } from 'node:fs'
import { expect, test } from 'vitest'
import { Account } from '../support/account'
import { homecam, startCamera, startServer } from '../support/homecam'
import { rigForTest } from '../support/vitest-rig'

const SECRET = /hunter2/i
const NO_SCHEME = '127.0.0.1:9555/user=admin&password=hunter2'
const CAMERA = ['camera', '--server', '127.0.0.1:1']
const SERVER = ['server', '--port', '0']
const S3 = [...SERVER, '--s3-access-key', 'a', '--s3-secret-key', 'b']

test.each([
  [[...CAMERA, '--source', NO_SCHEME], /--source: .*must be an rtsp/],
  [[...CAMERA, '--source', 'stand-in:porch', '--substream', NO_SCHEME], /--substream: /],
  [[...CAMERA, '--source', '127.0.0.1:9555/hunter2'], /must be an rtsp/],
  [[...CAMERA, '--source', 'stand-in:porch', '--speaker', NO_SCHEME], /--speaker/],
  [[...CAMERA, '--card', `rtsp://${NO_SCHEME}`], /--card/],
  [[...CAMERA, `--sorce=${NO_SCHEME}`], /unknown option '--sorce…'/],
  [[...CAMERA, NO_SCHEME], /too many arguments/],
  [
    ['camera', '--source', 'stand-in:porch', '--server', 'localhost&token=hunter2'],
    /server address/,
  ],
  [['demo', '--port', '0', '--source', NO_SCHEME], /must be an rtsp/],
  [['doctor', '--source', NO_SCHEME], /FAIL .*must be an rtsp/],
  [['doctor', '--source', `rtsp://${NO_SCHEME}`], /FAIL .*rtsp:\/\/127\.0\.0\.1:9555 cannot/],
  [[NO_SCHEME], /unknown command/],
  [['restore', `rtsp://${NO_SCHEME}`], /looks like/],
  [[...SERVER, '--host', NO_SCHEME], /--host/],
  [[...SERVER, '--trust-proxy', NO_SCHEME], /--trust-proxy/],
  [[...SERVER, '--allow-origin', NO_SCHEME], /--allow-origin/],
  [[...SERVER, '--relay-host', 'me:p@hunter2/x@127.0.0.1'], /--relay-host.* is invalid/],
  [[...SERVER, '--ntfy-url', 'http://localhost&auth=hunter2'], /--ntfy-url/],
  [[...SERVER, '--smtp-url', 'smtp://localhost&pass=hunter2'], /--smtp-url/],
  [[...S3, '--s3-url', 'http://localhost&key=hunter2/bucket'], /Give --s3-url as/],
  [[...SERVER, '--database-url', 'postgres://localhost&password=hunter2/db'], /Give --database/],
  [[...SERVER, '--database-url', 'postgres://127.0.0.1:1/db&password=hunter2'], /Give --database/],
])('homecam %j says what is wrong, without the secret', async (args, cause) => {
  const rig = rigForTest()
  const program = await rig.start(homecam(args, { env: { HOME: rig.root } }))
  await expect.poll(() => program.log, { timeout: 60_000 }).toMatch(cause)
  await expect.poll(() => program.child.exitCode, { timeout: 60_000 }).toBe(1)
  expect(program.log).not.toMatch(SECRET)
  expect(readdirSync(rig.root, { recursive: true }).join()).not.toMatch(SECRET)
})

test('a running camera logs no secret of an address that leads nowhere', async () => {
  const rig = rigForTest()
  const server = await startServer(rig)
  const camera = await startCamera(rig, await Account.signUp(server.url), {
    source: 'rtsp://localhost:1/user=admin&password=p@hunter2.localhost',
    substream: 'onvif://admin:hunter2@127.0.0.1:1/?token=hunter2',
    args: ['--log-level', 'debug'],
    waitForPicture: false,
  })
  await camera.waitUntil('the fault', () => camera.log.includes('rtsp://localhost:1 cannot be'))
  expect(camera.log + server.log).not.toMatch(SECRET)
})
