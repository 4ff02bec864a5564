import { readdirSync, readFileSync, statSync, truncateSync } from 'node:fs'
import { DEFAULT_SETTINGS } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { addClip, download, makeClip, upload } from '../../server/test/support/clips'
import { connectApp } from '../../server/test/support/socket'
import { callerOf, WITH_PICTURE } from '../../server/test/support/stage'
import { Account } from '../support/account'
import { homecam, startServer } from '../support/homecam'
import { rigForTest } from '../support/vitest-rig'
import { accepted } from './support/clients'
import { DoorbellLedger, startDoorbell, watch } from './support/doorbell'
import { smallDisk } from './support/small-disk'

const MB = 1_000_000
const FULL = { status: 507, body: { code: 'storage_full', message: expect.stringMatching(/full/) } }

test("the server's disk fills up, and the owner can still open the app, watch and make room", async () => {
  const rig = rigForTest()
  const disk = await smallDisk(rig, 100 * MB)
  await expectFirstStartToFail(rig, disk, ['server', '--port', '0'])
  const server = await startServer(rig, disk.launch)
  const stage = callerOf(server)
  const account = await Account.signUp(server.url)
  const camera = await startDoorbell(rig, account, { card: false })
  const owner = account.session
  const device = await stage.pair(owner)
  const { alertId } = await accepted(stage.event(device, WITH_PICTURE))
  const clip = await makeClip(stage.timeIn(-5000), { bytes: MB })
  const rename = (name) => stage.as(owner, 'PATCH', `/devices/${device.id}`, { name })
  const refresh = async () => {
    const { refreshToken } = owner
    Object.assign(owner, await accepted(stage.post('/auth/refresh', { refreshToken })))
  }
  await waitForReserve(disk)

  // Near the end of the disk, a new clip takes the place of the oldest.
  await addClip(stage, device, stage.timeIn(-60_000), { bytes: MB })
  disk.fill(8 * MB)
  const { clipId } = await accepted(upload(stage, device, clip))
  await expect.poll(() => readdirSync(disk.reach('data', 'clips'))).toEqual([clipId])
  const plan = await accepted(stage.as(owner, 'GET', `/devices/${device.id}/cloud-plan`))
  expect(plan.quotaFull).toBe(true)

  // The database lives on the reserve, also after a start.
  await server.crash()
  disk.fill()
  await server.start()
  const app = await connectApp(stage, owner)
  for (let count = 0; count < 5; count++)
    expect(await upload(stage, device, clip)).toMatchObject(FULL)
  await untilAccepted(() => stage.event(device, { type: 'doorbell_ring', ...WITH_PICTURE }))
  expect(await app.drain()).toContainEqual(expect.objectContaining({ type: 'ring' }))
  await untilAccepted(() => stage.as(owner, 'DELETE', `/alerts/${alertId}`))
  await refresh()
  expect(disk.log().match(/The disk is full/g)).toHaveLength(1)

  // Something else takes the reserve too, and no line of the log fits.
  takeEverything(disk)
  let name = device.name
  await expect
    .poll(
      async () => {
        const reply = await rename(`Door ${Date.now()}`)
        if (reply.status === 200) name = reply.body.name
        return reply
      },
      { interval: 1 }
    )
    .toMatchObject(FULL)
  expect(await stage.event(device, { type: 'human', ...WITH_PICTURE })).toMatchObject(FULL)
  for (let count = 0; count < 3; count++) await refresh()
  await expect.poll(() => camera.log.match(/Connected to/g).length).toBeGreaterThan(1)
  ;(await watch(account)).close()

  disk.free()
  await refresh()
  expect(await stage.device(owner, device.id)).toMatchObject({ name })
  expect(await stage.alerts(owner, `deviceId=${device.id}&type=motion`)).toEqual([])
  expect(await stage.alerts(owner, 'type=doorbell_ring')).toHaveLength(1)
  expect(clip.body.equals((await download(stage, owner, clipId)).body)).toBe(true)
  await accepted(upload(stage, device, clip))
  await accepted(rename('Door'))
  await waitForReserve(disk)
})

test("the camera's disk fills up, and it stays live and keeps what it could not send", async () => {
  const rig = rigForTest()
  const disk = await smallDisk(rig, 2000 * MB)
  await expectFirstStartToFail(rig, disk, ['camera', '--source', 'stand-in:porch'])
  const server = await startServer(rig)
  const account = await Account.signUp(server.url)
  const camera = await startDoorbell(rig, account, disk.launch)
  const ledger = new DoorbellLedger(disk.reach('data'))
  const cardState = async () => (await account.device(camera.deviceId)).cardState
  await waitForReserve(disk)

  await server.stop()
  await ledger.ring()
  await expect.poll(() => ledger.noteClips()).toBe(true)
  disk.fill()
  await expect.poll(disk.log).toMatch(/Cannot record to the card.*(space|full)/)
  await expect.poll(disk.log).toMatch(/is full. No cloud clips/)
  await expect.poll(() => disk.measure().free).toBeGreaterThan(MB / 4)
  await ledger.ring()

  await camera.crash()
  disk.fill()
  await camera.start()
  await ledger.ring()
  expect(disk.log().split('\n').length).toBeLessThan(20)

  await camera.crash()
  takeEverything(disk)
  await camera.start()
  await expect
    .poll(() => {
      // The camera frees a block now and then, which goes the same way.
      takeEverything(disk)
      return ledger.ring().catch(({ message }) => message)
    })
    .toMatch('could not keep the ring')
  await server.start()
  await expect.poll(cardState).toBe('error')
  const settings = { ...DEFAULT_SETTINGS, motion: false, human: false, sensitivity: 5 }
  await account.call('PUT', `/devices/${camera.deviceId}/settings`, settings)
  ;(await watch(account)).close()

  disk.free()
  await expect.poll(cardState).toBe('ok')
  await ledger.expectAllArrived(server, account)
  await expect
    .poll(() => JSON.parse(readFileSync(disk.reach('data', 'config.json'), 'utf8')))
    .toMatchObject({ settings })
  await expect
    .poll(() => ledger.ring().then(() => ledger.noteClips()), { interval: 500 })
    .toBe(true)
  await waitForReserve(disk)
})

async function expectFirstStartToFail(rig, disk, args: string[]) {
  disk.fill()
  const launch = { prefix: disk.enter, args: ['--data', disk.launch.data] }
  const program = await rig.start(homecam(args, launch))
  await expect.poll(() => program.child.exitCode).toBe(1)
  await expect.poll(() => program.log).toMatch(/^homecam: The disk is full\. .*\n$/)
  disk.free()
}

function waitForReserve(disk) {
  return expect.poll(() => statSync(disk.reach('data', 'reserve')).size).toBe(16 * MB)
}

function takeEverything(disk) {
  for (const file of [disk.reach('data', 'reserve'), disk.reach('log')]) truncateSync(file)
  disk.fill()
}

/** A write can come in the moment before the next piece of the reserve is given back. */
function untilAccepted(call) {
  return expect.poll(async () => (await call()).status).toBeLessThan(300)
}
