import { chmodSync, cpSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { backUp, createInvitationIn, restore } from '../../server/src'
import { connectPostgres } from '../../server/src/database/postgres'
import { CLAIM_TIMES } from '../../server/src/database/postgres-claim'
import { openStorage } from '../../server/src/installation/open-storage'
import { newAuthority } from '../../server/test/http/authority'
import { startWithFootage } from '../../server/test/support/footage'
import { linkTo } from '../../server/test/support/link'
import { newFolder, startStage } from '../../server/test/support/stage'
import { storageIn } from '../../server/test/support/storage'
import { startPgBouncer, startPostgres } from '../support/postgres'
import { rigForTest } from '../support/vitest-rig'

const IN_USE = 'in use by another homecam'

/** The settings of another computer that has a copy of the folder. */
function copyOf(storage) {
  const dataDir = newFolder()
  cpSync(storage.dataDir, dataDir, { recursive: true })
  return { ...storage, dataDir }
}

function connect(address: string, times?) {
  const postgres = connectPostgres(address, { ...CLAIM_TIMES, ...times })
  onTestFinished(postgres.close)
  return postgres
}

test.each(['no', 'session', 'transaction'] as const)(
  'with %s pooling, one server runs, the commands beside it work, and a second is refused',
  async (mode) => {
    const storage = await storageIn(newFolder())
    if (mode !== 'no')
      storage.databaseUrl = await startPgBouncer(rigForTest(), storage.databaseUrl, mode)
    const { stage, expectFootageOn } = await startWithFootage(storage)

    await expect(startStage(copyOf(storage))).rejects.toThrow(IN_USE)
    const keyless = { ...storage, dataDir: newFolder() }
    await expect(startStage({ ...keyless, replaceLostKey: true })).rejects.toThrow(IN_USE)
    const file = join(newFolder(), 'home.tar')
    expect(await backUp(file, storage)).toMatchObject({ clips: 1 })
    expect(await createInvitationIn(storage)).toBeTruthy()
    await expect(restore(file, keyless)).rejects.toThrow('overwrites nothing')
    await expectFootageOn(stage)

    await stage.restartAfter(0)
    await expectFootageOn(stage)
    const { db } = connect(storage.databaseUrl)
    const held = sql`
      select backend_xmin from pg_locks join pg_stat_activity using (pid)
      where locktype = 'advisory' and usename = current_user`
    await expect.poll(async () => (await held.execute(db)).rows).toEqual([{ backend_xmin: null }])
    const limit = sql`select current_setting('idle_in_transaction_session_timeout') as idle`
    expect((await db.transaction().execute((within) => limit.execute(within))).rows).toEqual([
      { idle: '1min' },
    ])
  }
)

test.each(['no', 'transaction'] as const)(
  'with %s pooling, a server that was cut off stands back while another has its database',
  async (mode) => {
    const storage = await storageIn(newFolder())
    if (mode !== 'no')
      storage.databaseUrl = await startPgBouncer(rigForTest(), storage.databaseUrl, mode)
    const link = await linkTo(storage.databaseUrl)
    const { stage, device, expectFootageOn } = await startWithFootage({
      ...storage,
      databaseUrl: link.url,
    })
    link.become('down')
    const second = connectPostgres(storage.databaseUrl)
    await second.claim()
    link.become('up')
    await expect.poll(() => stage.pass(0).catch(String)).toContain(IN_USE)
    expect((await stage.heartbeat(device)).status).toBe(503)

    await second.close()
    await expect.poll(async () => (await stage.heartbeat(device)).status).toBe(204)
    await expect(openStorage(copyOf(storage))).rejects.toThrow(IN_USE)
    await expectFootageOn(stage)
  }
)

test('a server whose computer goes silent is waited out', async () => {
  const { databaseUrl } = await storageIn(newFolder())
  // The claim's own query has half of the silence.
  await connect(databaseUrl, { pulseMs: 3_600_000, silenceMs: 10_000 }).claim()
  await connect(databaseUrl).claim()
  await expect(connect(databaseUrl).claim()).rejects.toThrow(IN_USE)
})

test('a database that restarts goes back to the server that had it', async () => {
  const rig = rigForTest()
  const databaseUrl = await startPostgres(rig, { fsync: 'off' })
  const first = connect(databaseUrl)
  await first.claim()
  await rig.programs[0]!.stop('SIGINT')
  await rig.programs[0]!.start()
  await expect(connect(databaseUrl, { returnMs: 20_000 }).claim()).rejects.toThrow(IN_USE)
  expect((await sql`select 1 as one`.execute(first.db)).rows).toEqual([{ one: 1 }])
})

async function outcomeOf(databaseUrl: string, query: string) {
  const { db } = connect(`${databaseUrl}?${query}`)
  return sql<{ ssl: boolean }>`select ssl from pg_stat_ssl where pid = pg_backend_pid()`
    .execute(db)
    .then(({ rows }) => (rows[0]!.ssl ? 'encrypted' : 'plain'), String)
}

test('sslmode means what it does to psql, and a failure says what to write', async () => {
  const [own, other] = [newAuthority(newFolder()), newAuthority(newFolder())]
  const { tlsCert, tlsKey } = own.issue('server', 'DNS:localhost')
  chmodSync(tlsKey, 0o600)
  const [rig, hba] = [rigForTest(), join(newFolder(), 'hba.conf')]
  writeFileSync(hba, 'hostssl all all all scram-sha-256\n')
  const byAddress = await startPostgres(rig, {
    ssl: 'on',
    ssl_cert_file: tlsCert,
    ssl_key_file: tlsKey,
    hba_file: hba,
  })
  const byName = byAddress.replace('127.0.0.1', 'localhost')
  const { databaseUrl: withoutTls } = await storageIn(newFolder())
  const cases = [
    [byAddress, 'sslmode=require', 'encrypted'],
    [byAddress, 'sslmode=require&channel_binding=require', 'encrypted'],
    [byAddress, 'sslmode=require&uselibpqcompat=true', 'encrypted'],
    [byAddress, 'sslmode=no-verify', 'encrypted'],
    [byAddress, 'sslmode=prefer', 'encrypted'],
    [byAddress, `sslmode=verify-ca&sslrootcert=${own.file}`, 'encrypted'],
    [byName, `sslmode=verify-full&sslrootcert=${own.file}`, 'encrypted'],
    [byAddress, `sslmode=verify-full&sslrootcert=${own.file}`, 'Write the host name'],
    [byName, `sslmode=require&sslrootcert=${other.file}`, 'Add &sslrootcert=FILE'],
    [byName, 'sslmode=verify-full', 'Add &sslrootcert=FILE'],
    [byName, 'sslmode=verify-ca', 'Add &sslrootcert=FILE'],
    [byName, 'sslrootcert=system', 'Add &sslrootcert=FILE'],
    [byName, 'sslmode=verify-full&sslrootcert=/nowhere.pem', '--database-url: ENOENT'],
    [byName, 'sslmode=disable', 'Add ?sslmode=require'],
    [withoutTls, 'sslmode=prefer', 'plain'],
    [withoutTls, 'sslmode=require', 'Switch TLS on'],
  ]
  for (const [address, query, outcome] of cases) {
    expect(await outcomeOf(address!, query!), query).toContain(outcome)
  }
  expect(() => connect(`${byName}?sslmode=requre`)).toThrow('sslmode is disable,')
})
