import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { ask, homecam, makeClip, newFolder, openAccount } from './support'

test(
  'the demo pairs a spare, and outlives a reset and a deletion',
  { timeout: 300_000 },
  async () => {
    const data = newFolder()
    const args = ['demo', '--port', '0', '--json', '--data', data, '--source', makeClip()]
    async function start(chosenPassword?: string) {
      const demo = homecam(args)
      await demo.printed(/\}\n/)
      const { url, email, password } = JSON.parse(demo.stdout)
      const form = { email, password: chosenPassword ?? password }
      return { demo, url, email, password, account: await openAccount(url, '/auth/signin', form) }
    }

    const first = await start()
    const { url, email } = first
    const request = { token: await first.account.pairingToken('doorbell'), deviceType: 'doorbell' }
    const askForSpare = () =>
      first.account.call({ method: 'POST', path: '/demo/stand-in', body: request })
    await askForSpare()
    await expect(askForSpare()).rejects.toThrow('used or expired')
    await ask(url, { method: 'POST', path: '/auth/code/request', body: { email } })
    const code = (await first.demo.printed(/Mail to .*\d{8}/)).slice(-8)
    const password = 'my own password'
    await openAccount(url, '/auth/reset', { email, code, password })
    await first.demo.interrupt()
    expect(first.demo.stdout.trim().split('\n')).toHaveLength(1)

    const restartedAt = new Date().toISOString()
    const second = await start(password)
    expect(second.password).toBeNull()
    const returned = async () =>
      (await second.account.devices()).filter(({ lastSeenAt }) => lastSeenAt > restartedAt)
    await expect.poll(returned).toMatchObject([{ name: 'Camera' }, { type: 'doorbell' }])
    await second.account.call({ method: 'DELETE', path: '/account', body: { password } })
    await second.demo.printed(/Camera was removed/)
    await expect.poll(() => readdirSync(join(data, 'spares'))).toEqual([])
    expect(readdirSync(join(data, 'removed-spares'), { recursive: true })).toContainEqual(
      expect.stringMatching(/^doorbell\..*card.homecam-recordings$/)
    )
    await second.demo.interrupt()

    const third = await start()
    expect(third.password).toBe(first.password)
    expect(await third.account.devices()).toMatchObject([{ name: 'Camera', status: 'online' }])
    await third.demo.interrupt()
  }
)
