import { randomUUID } from 'node:crypto'
import { readdirSync, readFileSync, readlinkSync } from 'node:fs'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { DEFAULT_SETTINGS, Emitter } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { RemoteCard } from '@/lib/playback/remote-card'
import { parseName } from '../../camera/src/card/segment'
import { seededRandom } from '../../camera/src/stand-in/random'
import { Account } from '../support/account'
import { startServer } from '../support/homecam'
import { rigForTest } from '../support/vitest-rig'
import { DoorbellLedger, startDoorbell, watch } from './support/doorbell'
import { EXTENT } from './support/extent'
import { expectToPlay, reelsIn } from './support/reels'

const KILLS = EXTENT.cameraKills
/** Of each ten runs, the server misses these, and a phone records in that one. */
const [AWAY_FROM, AWAY_UNTIL, RECORDS_IN] = [4, 7, 1]
const random = seededRandom(8)

test(`${KILLS} kills of the camera lose no ring, clip, capture or setting`, async () => {
  const rig = rigForTest()
  const server = await startServer(rig)
  const account = await Account.signUp(server.url)
  const camera = await startDoorbell(rig, account)
  const ledger = new DoorbellLedger(camera.data)
  const cardDir = join(camera.data, 'card', 'homecam-recordings')
  const savedTurn = () =>
    JSON.parse(readFileSync(join(camera.data, 'config.json'), 'utf8')).settings.cooldownSec
  const captures = []
  let turn = DEFAULT_SETTINGS.cooldownSec
  let logAtStart = 0
  const connected = () => expect.poll(() => camera.log.slice(logAtStart)).toContain('Connected to')

  async function changeSettings() {
    const settings = { ...DEFAULT_SETTINGS, motion: false, human: false, cooldownSec: ++turn }
    await account.call('PUT', `/devices/${camera.deviceId}/settings`, settings)
  }

  for (let run = 0; run < KILLS; run++) {
    const savedBefore = savedTurn()
    const phone = run % 10 === RECORDS_IN && (await connected().then(() => watch(account)))
    if (phone) captures.push(await record(phone.files))
    if (server.isRunning) ledger.noteRings()
    do await ledger.ring().then(() => sleep(random(50, 200)))
    while (!ledger.noteClips())
    await sleep(random(0, 300))
    await Promise.all([ledger.ring(), server.isRunning && changeSettings()])
    if (random(0, 1) < 0.5) await sleep(random(0, 100))
    await camera.crash()

    if (phone) phone.close()
    ledger.noteClips()
    expect(savedTurn()).toBeGreaterThanOrEqual(savedBefore)
    if ((run + 1) % 10 === AWAY_FROM) await server.stop()
    logAtStart = camera.log.length
    await Promise.all([camera.start(), (run + 1) % 10 === AWAY_UNTIL && server.start()])
  }

  await connected()
  await ledger.expectAllArrived(server, account)
  expect(ledger.clips.size).toBeGreaterThanOrEqual(KILLS)
  await expect.poll(savedTurn).toBe(turn)
  expect(await account.devices()).toMatchObject([{ id: camera.deviceId, cardState: 'ok' }])

  const phone = await watch(account)
  for (const { request, bytes } of captures) {
    const status = await ask(phone.files, { ...request, accepted: true }, ({ end }) => end)
    expect(status.bytes).toBeGreaterThanOrEqual(bytes)
  }
  await expectToPlay([...reelsIn(join(camera.data, 'captures'), '.recording').values()])
  await expectCardToPlay(cardDir, phone.files)
  phone.close()

  await camera.stop()
  await expect.poll(() => processesIn(camera.options.cwd)).toEqual([server.child.pid])
  expect(camera.log).not.toMatch(/pairing code|does not know|Could not|Error/)
}, 900_000)

/** Resolves once the camera has said that it holds some of the recording. */
async function record(files) {
  const capture = { id: randomUUID(), kind: 'recording', channel: 0, at: Date.now(), stopAt: null }
  const request = { type: 'capture', ...capture, accepted: false }
  const { bytes } = await ask(files, request, (status) => status.bytes > 0)
  return { request, bytes }
}

async function ask(files, request, isWanted) {
  let reply
  files.onMessage((text) => {
    const message = JSON.parse(text)
    if (message.id === request.id && (message.type !== 'status' || isWanted(message)))
      reply = message
  })
  files.sendMessage(JSON.stringify(request))
  await expect.poll(() => reply).toBeDefined()
  expect(reply).toMatchObject({ type: 'status' })
  return reply
}

/** As the app reads it: each segment that a kill cut short. */
async function expectCardToPlay(dir: string, files) {
  const messages = new Emitter()
  files.onMessage((message) => messages.emit(message))
  const send = (text) => files.sendMessage(text)
  const line: any = { opened: new Emitter(), messages, send, hold: () => () => {} }
  const card = new RemoteCard({ status: 'online', cardState: 'ok' }, line, randomUUID)
  const segments = [...reelsIn(dir, '.reel').keys()].map(parseName).filter((each) => each.finished)
  expect(segments.length).toBeGreaterThan(KILLS / 10)
  const reels = []
  for (const { start } of segments) {
    const piece = await card.piece(0, start, new AbortController().signal)
    expect(piece.start).toBe(start)
    reels.push(await buffer(piece.reel))
  }
  await expectToPlay(reels)
}

/** A child process inherits the working folder, and keeps it as an orphan. */
function processesIn(dir: string) {
  const pids = readdirSync('/proc').filter((name) => /^\d+$/.test(name))
  return pids.filter((pid) => workingFolderOf(pid) === dir).map(Number)
}

function workingFolderOf(pid: string) {
  try {
    return readlinkSync(`/proc/${pid}/cwd`)
  } catch {
    return undefined
  }
}
