import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { seededRandom } from '../../camera/src/stand-in/random'
import { callerOf } from '../../server/test/support/stage'
import { databaseIn, elsewhere, filesIn, storageIn } from '../../server/test/support/storage'
import { variablesFor } from '../support/elsewhere'
import { startServer } from '../support/homecam'
import { rigForTest } from '../support/vitest-rig'
import { householdClients, type Client } from './support/clients'
import { EXTENT } from './support/extent'

const KILLS = EXTENT.serverKills
/** How much each client gets done between two kills is chance. */
const SPARE_KILLS = 40
const random = seededRandom(8)

test(`${KILLS} kills of the server lose nothing that it acknowledged`, async () => {
  const rig = rigForTest()
  const data = rig.newFolder('server')
  const server = await startServer(rig, { data, env: variablesFor(await storageIn(data)) })
  const stage = callerOf(server)
  const clients = [...(await householdClients(stage)), ...(await householdClients(stage))]

  const needsMore = () => clients.some((client) => client.hasTooLittle?.())
  for (let kill = 0; kill < KILLS || needsMore(); kill++) {
    expect(kill, 'the kills hit no load').toBeLessThan(KILLS + SPARE_KILLS)
    await killUnderLoad(server, clients)
    await server.start()
    await Promise.all(clients.map((client) => client.checkAfterKill?.()))
  }
  await Promise.all(clients.map((client) => client.step()))
  await Promise.all(clients.map((client) => client.checkAtEnd?.()))
  await expectTidy(data)
  expect(server.log).not.toMatch(/failed|Could not|Error/)
}, 900_000)

/** The moment goes by the count of replies, so that a slow machine kills as deep into the work. */
async function killUnderLoad(server, clients: Client[]) {
  let repliesLeft = Math.round(random(10, 110))
  const delayMs = Math.floor(random(-5, 8))
  let crashed: Promise<void> | undefined

  async function work(client: Client) {
    while (!crashed) {
      await client.step().catch((error) => {
        if (!crashed || !(error instanceof TypeError)) throw error
      })
      if (--repliesLeft !== 0) continue
      if (delayMs > 0) await sleep(delayMs)
      crashed = server.crash()
    }
  }
  await Promise.all(clients.map(work))
  await crashed
}

async function expectTidy(data: string) {
  const db = await databaseIn(data)
  if (!elsewhere) {
    expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([
      { integrity_check: 'ok' },
    ])
    expect((await sql`pragma foreign_key_check`.execute(db)).rows).toEqual([])
  }
  // An upload that was cut short has an hour. Let it pass.
  await db
    .updateTable('discardedClips')
    .set({ dueAt: new Date(0).toISOString() })
    .execute()
  const idsIn = async (table) =>
    (await db.selectFrom(table).select('id').execute()).map(({ id }) => id).sort()
  await expect.poll(() => filesIn(data, 'clips')).toEqual(await idsIn('clips'))

  const pictured = db.selectFrom('alerts').select('id').where('hasThumbnail', '=', 1)
  const owners = [...(await idsIn('devices')), ...(await idsIn(pictured.as('pictured')))]
  await expect
    .poll(() => filesIn(data, 'blobs'))
    .toEqual(owners.map((id) => `thumbnail-${id}`).sort())
}
