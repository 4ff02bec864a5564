import { join } from 'node:path'
import { expect, test } from 'vitest'
import { expectOneLine, homecam, newFolder, openAccount } from './support'

const ADDRESS = /http:\/\/127\.0\.0\.1:\d+/
const FORM = { email: 'a@example.com', password: 'correct horse' }

test('a server locks its folder, and is backed up as it runs', { timeout: 240_000 }, async () => {
  const [first, second, file] = [newFolder(), newFolder(), join(newFolder(), 'my home.tar')]
  const serve = (data) => ['server', '--port', '0', '--open-sign-up', '--data', data]
  const server = homecam(serve(first))
  await openAccount(await server.printed(ADDRESS), 'signUp', FORM)

  const backup = homecam(['backup', file, '--data', first])
  await expectOneLine(serve(first), /is in use by another homecam/)
  expect(await backup.exitCode, backup.stderr).toBe(0)
  await server.kill()

  const restore = homecam(['restore', file, '--data', second])
  await expectOneLine(['restore', file, '--data', first], /a restore overwrites nothing/)
  expect(await restore.exitCode, restore.stderr).toBe(0)
  await openAccount(await homecam(serve(second)).printed(ADDRESS), 'signIn', FORM)
})
