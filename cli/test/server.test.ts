import { expect, test } from 'vitest'
import { expectOneLine, homecam, newFolder, openAccount } from './support'

test('the server invites at its first start and on request', { timeout: 180_000 }, async () => {
  const env = {
    HOMECAM_DATA: newFolder(),
    HOMECAM_PORT: '0',
    HOMECAM_OPEN_SIGN_UP: 'false',
    HOMECAM_HOST: '',
  }
  const server = homecam(['server'], env)
  const url = await server.printed(/http:\/\/127\.0\.0\.1:\d+/)
  const signUp = (email, invitation?) =>
    openAccount(url, 'signUp', { email, password: 'correct horse', invitation })

  await expect(signUp('a@example.com')).rejects.toThrow('needs an invitation code')
  await signUp('a@example.com', await server.printed(/\w{4}-\w{4}-\w{4}/))
  const invite = homecam(['invite'], env)
  expect(await invite.exitCode).toBe(0)
  await signUp('b@example.com', invite.stdout)

  await expectOneLine(
    ['server', '--port', new URL(url).port, '--data', newFolder(), '--log-level', 'error'],
    /Port \d+ is in use/
  )
  await server.interrupt()
})

test.each([
  [['--port', '80a'], {}, /A port is a number/],
  [['--public-address', 'my home'], {}, /Give a name such as/],
  [['--relay-host', '203.000.113.010'], {}, /without leading zeros/],
  [['--relay-port', '0'], {}, /needs a fixed port/],
  [[], { HOMECAM_OPEN_SIGN_UP: 'maybe' }, /must be true or false/],
  [['--data', import.meta.filename], {}, /not a directory/],
])('server %j with %j gets one line', async (args, env, cause) => {
  await expectOneLine(['server', ...args], cause, env)
})
