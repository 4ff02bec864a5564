import { UserError } from '@homecam/protocol'
import { serverOrigin } from '../api/origin'
import { CardSlot } from '../card/slot'
import { watchForHandOver } from '../device/hand-over'
import { Identity } from '../device/identity'
import { holdDataFolder } from '../disk/data-folder'
import { lookForCode, pair, type PairingOptions } from '../pairing/pair'
import { openChannels } from '../source'
import { parseSpeaker } from '../talk/speaker'
import { watchPairingStatus } from '../uplink/pairing-status'
import { eraseFootage, settleChangeover } from './ownership'
import { startServices, type ServiceChoices } from './services'

export interface CameraOptions extends PairingOptions, ServiceChoices {
  substreams?: string[]
  /** As `--speaker` takes it. */
  speaker?: string
  /** The card's folder, or false for no card. By default it is inside the data folder. */
  card?: string | false
}

export interface Camera {
  readonly deviceId: string
  serial: string
  /** Until then, the status that the server shows is from an earlier run. */
  hasReported(): boolean
  /** Resolves when its owner has removed the device, and rejects if it fails. It has then closed. */
  unpaired: Promise<void>
  close(): Promise<void>
}

/** Why the services stop. After `again` they restart: the pairing or the footage has changed. */
type Ending = 'closed' | 'again' | 'removed' | 'erase'

export async function startCamera(options: CameraOptions): Promise<Camera> {
  const { type, sources, substreams, dataDir, log } = options
  const givenServer = options.server === undefined ? undefined : serverOrigin(options.server)
  const pairingOptions = { ...options, server: givenServer }
  checkSourceCount(options)
  const speaker = parseSpeaker(options.speaker)

  const teardown: (() => unknown)[] = []
  let closing: Promise<void> | undefined
  const close = () => (closing ??= unwind(teardown))

  try {
    teardown.push(await holdDataFolder(dataDir, log))
    // Sources come before pairing, so that a mistyped one does not spend the token.
    const channels = await openChannels({
      sources,
      substreams,
      isDoorbell: type === 'doorbell',
      log,
    })
    teardown.push(() => Promise.all(channels.map((channel) => channel.close())))
    const identity = await Identity.open(dataDir, givenServer)
    const { serial } = identity
    const isPaired = identity.pairing !== undefined
    const slot = await CardSlot.open({ dataDir, card: options.card, isPaired })
    const storage = { dataDir, slot, log }
    await pair(identity, channels, pairingOptions)

    const begin = async () => {
      const pairing = { ...identity.pairing!, ...(givenServer && { server: givenServer }) }
      await settleChangeover(identity, pairing, storage)
      const stops: (() => unknown)[] = []
      const uplink = await startServices(
        { ...options, ...storage, serial, pairing, channels, speaker },
        stops
      ).catch(async (error: unknown) => {
        await unwind(stops)
        throw error
      })
      let end!: (ending: Ending) => void
      const ended = new Promise<Ending>((resolve) => (end = resolve))
      stops.push(
        watchForHandOver(dataDir, () => end('again')),
        watchPairingStatus({
          pairing,
          uplink,
          lookForCode:
            options.byCode && ((signal) => lookForCode(identity, channels, pairingOptions, signal)),
          onRemoved: end,
          onPairedAnew: () => end('again'),
          log,
        })
      )
      return { pairing, uplink, end, ended: ended.finally(() => unwind(stops)) }
    }

    let run = await begin()
    const work = async () => {
      let ending = await run.ended
      while (ending === 'again' && !closing) {
        run = await begin()
        if (closing) run.end('closed')
        ending = await run.ended
      }
      if (ending === 'erase') await eraseFootage(run.pairing, storage)
      return ending
    }
    const working = work()
    teardown.push(() => {
      run.end('closed')
      return working.catch(() => {})
    })
    const unpaired = new Promise<void>((resolve, reject) => {
      working
        .finally(close)
        .then(
          (ending) => (ending === 'removed' || ending === 'erase' ? resolve() : undefined),
          reject
        )
    })
    return {
      get deviceId() {
        return run.pairing.deviceId
      },
      serial,
      hasReported: () => run.uplink.hasReported(),
      unpaired,
      close,
    }
  } catch (error) {
    await close()
    throw error
  }
}

function checkSourceCount({ type, sources }: CameraOptions) {
  if (sources.length === 0) {
    throw new UserError(
      'Name a source with --source: an rtsp:// address, a USB camera, a video file, or stand-in:porch.'
    )
  }
  if (type !== 'recorder' && sources.length > 1) {
    throw new UserError('Only a recorder takes several sources. Add --type recorder.')
  }
}

/** Runs the steps last to first, all of them even when one fails. */
async function unwind(steps: (() => unknown)[]) {
  const step = steps.pop()
  if (!step) return
  try {
    await step()
  } finally {
    await unwind(steps)
  }
}
