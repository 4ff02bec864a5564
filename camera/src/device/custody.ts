import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { Logger } from 'pino'
import { Card } from '../card/card'
import { CardSlot } from '../card/slot'
import { eraseWaiting, shelve, shelvedOwners, unshelve } from './belongings'
import { CONFIG_FILE } from './config-store'
import { answerHandOver, handOverCommand } from './hand-over'
import type { Identity, Pairing } from './identity'
import { askStanding } from './standing'

/** Where a device's footage is. Whose it is changes only while nothing records or serves it. */
export interface Holdings {
  dataDir: string
  slot: CardSlot | undefined
  log: Logger
}

/** Ends the earlier pairing's affairs after a new one, and starts again where a crash cut it. */
export async function settleChangeover(identity: Identity, pairing: Pairing, holdings: Holdings) {
  const { changeover } = identity
  if (!changeover) return
  const { from } = changeover
  const isSameOwner = from?.ownerId === pairing.ownerId
  if (from) {
    // It may have been removed while it was off, and never have heard of it.
    const earlier = isSameOwner ? { ...from, server: pairing.server } : from
    if ((await askStanding(earlier)) === 'erase') await eraseFootage(earlier, holdings)
  }
  if (!isSameOwner) {
    await shelve(holdings.dataDir, from?.ownerId)
    await rm(join(holdings.dataDir, CONFIG_FILE), { force: true })
  }
  await identity.endChangeover()
}

/** Gives an owner its own footage back, and that of others only after `hand-over`. */
export async function admitOwner(ownerId: string, card: Card | undefined, holdings: Holdings) {
  const { dataDir, log } = holdings
  await unshelve(dataDir, ownerId)
  await answerHandOver(dataDir, ownerId, async () => {
    const recordings = (await card?.handOver()) ?? 0
    let files = 0
    for (const earlier of await shelvedOwners(dataDir)) files += await unshelve(dataDir, earlier)
    log.info(`Handed over ${recordings} card recordings and ${files} waiting files`)
  }).catch((err: unknown) => log.error({ err }, 'The footage was not handed over'))
  if (!card?.hasHidden && (await shelvedOwners(dataDir)).length === 0) return
  log.warn(
    `Footage of an earlier account is kept here, hidden from this one, and the card records over it when full. To give it to this account, run: ${handOverCommand(dataDir)}`
  )
}

/** The server, and so the app, hears of it only once every card that the device used is erased. */
export async function eraseFootage(pairing: Pairing, { dataDir, slot, log }: Holdings) {
  try {
    const files = await eraseWaiting(dataDir)
    log.info(`Erased ${files} waiting files, as the owner asked on removing this device`)
    const others = (await CardSlot.everyUsed(dataDir)).filter(({ dir }) => dir !== slot?.dir)
    const slots = slot ? [slot, ...others] : others
    const failures: unknown[] = []
    for (const each of slots) {
      await eraseCard(each, pairing.ownerId, log).catch((error: unknown) => failures.push(error))
    }
    if (failures.length > 0) throw failures[0]
    if (slots.length > 0) await askStanding(pairing, { erased: true })
  } catch (err) {
    log.error({ err }, 'Could not erase the recordings. Start the device again to retry.')
  }
}

async function eraseCard(slot: CardSlot, ownerId: string, log: Logger) {
  const card = await Card.open({ slot, ownerId, channels: [], log })
  await card.erase().finally(() => card.close())
}
