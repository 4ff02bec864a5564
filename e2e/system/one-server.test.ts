import { once } from 'node:events'
import { cpSync } from 'node:fs'
import { expect, test } from 'vitest'
import { homecam, startServer } from '../support/homecam'
import { startPgBouncer, startPostgres } from '../support/postgres'
import { rigForTest } from '../support/vitest-rig'

test('behind PgBouncer, a second server is refused in one line, and a killed one comes back', async () => {
  const rig = rigForTest()
  const databaseUrl = await startPostgres(rig, { fsync: 'off' })
  const env = { HOMECAM_DATABASE_URL: await startPgBouncer(rig, databaseUrl, 'transaction') }
  const server = await startServer(rig, { env })
  async function run(...args: string[]) {
    const program = await rig.start(homecam(args, { env }))
    const [code] = await once(program.child, 'close')
    return { code, log: program.log }
  }
  const [copy, backup] = [rig.newFolder('copy'), rig.file('home.tar')]
  cpSync(`${server.data}/master.key`, `${copy}/master.key`)
  const refusal = { code: 1, log: expect.stringMatching(/^.*in use by another homecam.*\n$/) }

  expect(await run('server', '--port', '0', '--data', copy)).toEqual(refusal)
  expect(await run('invite', '--data', server.data)).toMatchObject({ code: 0 })
  expect(await run('backup', backup, '--data', server.data)).toMatchObject({ code: 0 })
  expect((await run('doctor', '--server', server.url)).log).toContain('is a Home Camera server')
  expect(await run('restore', backup, '--data', rig.newFolder('new'))).toMatchObject({ code: 1 })

  await server.kill()
  await server.start()
  expect(await run('server', '--port', '0', '--data', copy)).toEqual(refusal)
})
