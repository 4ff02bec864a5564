import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { Logger } from 'pino'
import { Card } from '../card/card'
import { CardSlot } from '../card/slot'
import { CONFIG_FILE } from '../device/config-store'
import { answerHandOver, handOverCommand } from '../device/hand-over'
import type { Identity, Pairing } from '../device/identity'
import { eraseWaiting, setAside, earlierOwners, restore } from '../device/waiting-footage'
import { fetchPairingStatus } from '../uplink/pairing-status'

/** Where a device's footage is. Whose it is changes only while nothing records or serves it. */
export interface FootageStorage {
  dataDir: string
  slot: CardSlot | undefined
  log: Logger
}

/** Erases or sets aside what an earlier pairing left, and starts again where a crash cut it. */
export async function settleChangeover(
  identity: Identity,
  pairing: Pairing,
  storage: FootageStorage
) {
  const { changeover } = identity
  if (!changeover) return
  const { from } = changeover
  const isSameOwner = from?.ownerId === pairing.ownerId
  if (from) {
    // It may have been removed while it was off, and never have heard of it.
    const earlier = isSameOwner ? { ...from, server: pairing.server } : from
    if ((await fetchPairingStatus(earlier)) === 'erase') await eraseFootage(earlier, storage)
  }
  if (!isSameOwner) {
    await setAside(storage.dataDir, from?.ownerId)
    await rm(join(storage.dataDir, CONFIG_FILE), { force: true })
  }
  await identity.endChangeover()
}

/** Gives an owner its own footage back, and that of others only after `hand-over`. */
export async function admitOwner(ownerId: string, card: Card | undefined, storage: FootageStorage) {
  const { dataDir, log } = storage
  await restore(dataDir, ownerId)
  await answerHandOver(dataDir, ownerId, async () => {
    const recordings = (await card?.handOver()) ?? 0
    let files = 0
    for (const earlier of await earlierOwners(dataDir)) files += await restore(dataDir, earlier)
    log.info(`Handed over ${recordings} card recordings and ${files} waiting files`)
  }).catch((err: unknown) => log.error({ err }, 'The footage was not handed over'))
  if (!card?.hasHidden && (await earlierOwners(dataDir)).length === 0) return
  log.warn(
    `Footage of an earlier account is kept here, hidden from this one, and the card records over it when full. To give it to this account, run: ${handOverCommand(dataDir)}`
  )
}

/** The server, and so the app, hears of it only once every card that the device used is erased. */
export async function eraseFootage(pairing: Pairing, { dataDir, slot, log }: FootageStorage) {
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
    if (slots.length > 0) await fetchPairingStatus(pairing, { erased: true })
  } catch (err) {
    log.error({ err }, 'Could not erase the recordings. Start the device again to retry.')
  }
}

async function eraseCard(slot: CardSlot, ownerId: string, log: Logger) {
  const card = await Card.open({ slot, ownerId, channels: [], log })
  await card.erase().finally(() => card.close())
}
