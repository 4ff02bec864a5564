import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { callServer } from '@homecam/camera'
import { expect, test } from 'vitest'
import { homecam, makeClip, newFolder, openAccount } from './support'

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
      return { demo, url, email, password, account: await openAccount(url, 'signIn', form) }
    }

    const first = await start()
    const { url, email } = first
    const request = { token: await first.account.pairingToken('doorbell'), deviceType: 'doorbell' }
    const askForSpare = () => first.account.call('pairStandIn', { body: request })
    // Painting its scene can outlast a call's deadline, after which the app too reads the state.
    await askForSpare().catch((error) => expect(error.message).toContain('no answer'))
    await expect
      .poll(first.account.devices, { timeout: 90_000 })
      .toMatchObject([{ name: 'Camera' }, { type: 'doorbell', status: 'online' }])
    await expect(askForSpare()).rejects.toThrow('used or expired')
    await callServer(url, 'requestCode', { body: { email } })
    const code = (await first.demo.printed(/Mail to .*\d{8}/)).slice(-8)
    const password = 'my own password'
    await openAccount(url, 'resetPassword', { email, code, password })
    await first.demo.interrupt()
    expect(first.demo.stdout.trim().split('\n')).toHaveLength(1)

    const restartedAt = new Date().toISOString()
    const second = await start(password)
    expect(second.password).toBeNull()
    const returned = async () =>
      (await second.account.devices()).filter(({ lastSeenAt }) => lastSeenAt > restartedAt)
    await expect.poll(returned).toMatchObject([{ name: 'Camera' }, { type: 'doorbell' }])
    await second.account.call('deleteAccount', { body: { password } })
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
