import { randomBytes, randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { claimReplySchema } from '@homecam/protocol'
import { z } from 'zod'
import { callServer, ServerRefusal } from '../api/call'
import { readJsonFile, writeJsonFile } from '../disk/data-folder'
import { FIRMWARE } from './firmware'

const IDENTITY_FILE = 'identity.json'

const offerSchema = z.object({ server: z.string(), token: z.string() })
const pairingSchema = claimReplySchema.extend(offerSchema.shape)
/** An account as its server names it, and the `ownerId` that marks its footage here. */
const accountSchema = z.object({ server: z.string(), id: z.string(), ownerId: z.string() })
const recordSchema = z.object({
  serial: z.string(),
  pairing: pairingSchema.optional(),
  accounts: z.array(accountSchema).optional(),
  openClaim: offerSchema.extend({ claimKey: z.string() }).optional(),
  changeover: z.object({ from: pairingSchema.optional() }).optional(),
})

export type Offer = z.infer<typeof offerSchema>
export type Pairing = z.infer<typeof pairingSchema>

/** The device's serial and its latest pairing, which only a new pairing replaces. */
export class Identity {
  private constructor(
    private path: string,
    private record: z.infer<typeof recordSchema>,
    private givenServer?: string
  ) {}

  /** `givenServer` is the one that was named on the device's own computer. */
  static async open(dataDir: string, givenServer?: string) {
    const path = join(dataDir, IDENTITY_FILE)
    const record = await readJsonFile(path, recordSchema)
    const serial = `HC-${randomBytes(8).toString('hex').toUpperCase()}`
    const identity = new Identity(path, record ?? { serial }, givenServer)
    if (!record) await identity.save({})
    return identity
  }

  get serial() {
    return this.record.serial
  }

  get pairing() {
    return this.record.pairing
  }

  /** A claim that got no answer. The server may have accepted it. */
  get openClaim(): Offer | undefined {
    return this.record.openClaim
  }

  /** The claim is saved first: with the same key, the server repeats a reply that was lost. */
  async claim({ server, token }: Offer, signal?: AbortSignal): Promise<Pairing> {
    const { serial, openClaim } = this.record
    const isRepeat = openClaim?.token === token
    const claimKey = isRepeat ? openClaim.claimKey : randomBytes(32).toString('base64url')
    if (!isRepeat || openClaim.server !== server) {
      await this.save({ openClaim: { server, token, claimKey } })
    }
    const reply = await callServer(server, 'claimDevice', {
      body: { token, serial, firmware: FIRMWARE, claimKey },
      signal,
    }).catch(async (error: unknown) => {
      if (error instanceof ServerRefusal && error.isFinal) await this.save({ openClaim: undefined })
      throw error
    })
    const { ownerId, accounts } = this.admit(server, reply.ownerId)
    const pairing = { ...reply, ownerId, server, token }
    const changeover = this.changeover ?? { from: this.pairing }
    await this.save({ pairing, accounts, changeover, openClaim: undefined })
    return pairing
  }

  /** Saved with a new pairing, and kept while the folder's files are still the earlier one's. */
  get changeover() {
    return this.record.changeover
  }

  endChangeover() {
    return this.save({ changeover: undefined })
  }

  /**
   * Anyone can show a code that names a server of his own, and a stolen server knows the owner's
   * id. So an account of a server that only a code has named gets an id that it cannot choose.
   */
  private admit(server: string, id: string) {
    const { pairing: kept } = this
    const first = kept ? [{ server: kept.server, id: kept.ownerId, ownerId: kept.ownerId }] : []
    const accounts = this.record.accounts ?? first
    const ofServer = accounts.filter((account) => account.server === server)
    const known = ofServer.find((account) => account.id === id)
    if (known) return { ownerId: known.ownerId, accounts }
    const isBelieved =
      !kept || server === this.givenServer || ofServer.some((each) => each.id === each.ownerId)
    const ownerId = isBelieved ? id : randomUUID()
    return { ownerId, accounts: [...accounts, { server, id, ownerId }] }
  }

  private async save(changes: Partial<z.infer<typeof recordSchema>>) {
    const record = { ...this.record, ...changes }
    await writeJsonFile(this.path, record)
    this.record = record
  }
}

/** Only reads, so it may be asked while the device runs. */
export async function keptPairing(dataDir: string) {
  return (await readJsonFile(join(dataDir, IDENTITY_FILE), recordSchema))?.pairing
}

export async function pairedServer(dataDir: string) {
  return (await keptPairing(dataDir))?.server
}
