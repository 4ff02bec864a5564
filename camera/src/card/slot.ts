import { readFile, realpath, stat } from 'node:fs/promises'
import { join, resolve, sep } from 'node:path'
import { z } from 'zod'
import { readJsonFile, writeUnlessFull } from '../disk/data-folder'
import { RECORDINGS } from './folder'
import { SIZE_FILE } from './size'

const DEFAULT_CARD = 'card'
const USED_FILE = 'cards.json'
const MOUNT_TABLES = { planned: '/etc/fstab', mounted: '/proc/self/mounts' }

const usedSchema = z.record(z.string(), z.object({ hadOwnDisk: z.boolean() }))
type Used = z.infer<typeof usedSchema>

export interface SlotOptions {
  dataDir: string
  /** The card's folder, or false for no card. By default it is inside the data folder. */
  card?: string | false
  /** Whether an earlier run has paired the device. */
  isPaired: boolean
  mountTables?: typeof MOUNT_TABLES
}

/** Where the card belongs. The data folder remembers each place that has held one. */
export class CardSlot {
  readonly dir: string
  private recordings: string

  private constructor(
    private options: Pick<SlotOptions, 'dataDir' | 'mountTables'>,
    private name: string,
    private used: Used
  ) {
    this.dir = resolve(options.dataDir, name)
    this.recordings = join(this.dir, RECORDINGS)
  }

  /** Comes before pairing, so that a paired device with no list is from a release that kept none. */
  static async open(options: SlotOptions) {
    const { dataDir, card, isPaired } = options
    const name = card ? resolve(card) : DEFAULT_CARD
    const listed = await readJsonFile(join(dataDir, USED_FILE), usedSchema)
    const inherited = card && isPaired ? { [name]: { hadOwnDisk: false } } : {}
    const slot = new CardSlot(options, name, listed ?? inherited)
    if (!listed) await slot.save()
    return card === false ? undefined : slot
  }

  /** Each place that has held a card of this device, whatever its options are today. */
  static async everyUsed(dataDir: string) {
    const used = (await readJsonFile(join(dataDir, USED_FILE), usedSchema)) ?? {}
    const names = new Set(Object.keys(used))
    if (await diskIdOf(join(dataDir, DEFAULT_CARD, RECORDINGS))) names.add(DEFAULT_CARD)
    return [...names].map((name) => new CardSlot({ dataDir }, name, used))
  }

  /** Throws where opening the card would make it anew, on whatever disk lies beneath its own. */
  async expectCard() {
    if (await diskIdOf(join(this.recordings, SIZE_FILE))) return
    const awaited = await this.awaitedMount()
    if (awaited) throw new Error(`No disk is mounted at ${awaited}`)
    const before = this.used[this.name]
    if (!before) return
    if (before.hadOwnDisk ? await this.hasOwnDisk() : await diskIdOf(this.recordings)) return
    throw new Error(
      `The card at ${this.dir} is not there. Mount its disk, or format it in the app to start anew.`
    )
  }

  async noteUse() {
    const hadOwnDisk = await this.hasOwnDisk()
    if (this.used[this.name]?.hadOwnDisk === hadOwnDisk) return
    this.used[this.name] = { hadOwnDisk }
    await this.save()
  }

  private save() {
    return writeUnlessFull(join(this.options.dataDir, USED_FILE), this.used)
  }

  private async hasOwnDisk() {
    const [own, ...others] = await Promise.all(
      [this.recordings, this.options.dataDir, sep].map(diskIdOf)
    )
    return own !== undefined && !others.includes(own)
  }

  /** A disk that the system is meant to mount above the card, and has not. */
  private async awaitedMount() {
    const { planned, mounted } = this.options.mountTables ?? MOUNT_TABLES
    const present = await mountPointsIn(mounted)
    if (present.length === 0) return undefined
    for (const point of await mountPointsIn(planned)) {
      if (!`${this.dir}${sep}`.startsWith(point + sep)) continue
      if (!present.includes(await realpath(point).catch(() => point))) return point
    }
    return undefined
  }
}

/** Undefined when nothing is at the path. */
function diskIdOf(path: string) {
  return stat(path).then(
    ({ dev }) => String(dev),
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error
      return undefined
    }
  )
}

async function mountPointsIn(table: string) {
  const text = await readFile(table, 'utf8').catch(() => '')
  return [...text.matchAll(/^[ \t]*[^#\s]\S*[ \t]+(\/\S*)/gm)].map(([, point]) =>
    resolve(point!.replaceAll('\\040', ' '))
  )
}
