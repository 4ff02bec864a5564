import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { expect, test } from 'vitest'
import { freePort } from '../support/ports'
import { rigForTest } from '../support/vitest-rig'
import { findCondaProgram } from '../../scripts/programs'
import { startHousehold } from '../../server/test/support/stage'

test("a private ntfy, set up by the docs' commands, lets a phone read and nobody else write", async () => {
  const [rig, ntfy, host] = [
    rigForTest(),
    findCondaProgram('ntfy')!,
    `127.0.0.1:${await freePort()}`,
  ]
  const ntfyUrl = `http://${host}`
  const env = { NTFY_AUTH_FILE: rig.file('user.db'), NTFY_AUTH_DEFAULT_ACCESS: 'deny-all' }
  const answers = () => fetch(`${ntfyUrl}/v1/health`).catch(() => false)
  await rig.start({
    ...{ name: 'ntfy', command: [ntfy, 'serve', '--listen-http', host], env },
    onStart: (started) => started.waitUntil('its start', answers),
  })
  const docs = readFileSync(new URL('../../docs/alerts.md', import.meta.url), 'utf8')
  const printed = execSync(
    `exec 2>&1; ${docs.match(/^ntfy (user|access|token) .*/gm)!.join(' && ')}`,
    {
      env: { ...env, NTFY_PASSWORD: 'a password', PATH: dirname(ntfy) },
    }
  )

  const ntfyToken = /tk_\w+/.exec(String(printed))![0]
  const { stage, owner, device } = await startHousehold({ ntfyUrl, ntfyToken })
  const { ntfyTopic } = (await stage.as(owner, 'PATCH', '/account/delivery', { ntfy: true })).body
  await stage.event(device, { type: 'doorbell_ring' })
  const read = async () => (await fetch(`${ntfyUrl}/${ntfyTopic}/json?poll=1`)).text()
  await expect.poll(read, { timeout: 20_000 }).toContain('Someone is at the door')
  expect(JSON.parse(await read())).toMatchObject({ priority: 5 })
  expect((await fetch(`${ntfyUrl}/${ntfyTopic}`, { method: 'POST', body: 'x' })).status).toBe(403)
})
