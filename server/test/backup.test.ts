import { execFileSync } from 'node:child_process'
import { createReadStream, existsSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { open, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { expect, test, vi } from 'vitest'
import { backUp, restore } from '../src'
import { ArchiveReader, entryOf, packArchive } from '../src/backup/archive'
import { snapshotOf } from '../src/backup/snapshot'
import * as installation from '../src/installation/installation'
import { addClip, download, upload } from './support/clips'
import { startWithFootage } from './support/footage'
import { JPEG, newFolder, PASSWORD, startStage, WITH_PICTURE } from './support/stage'
import { databaseIn, filesIn, pathsUnder, rowsIn, storageIn, storesIn } from './support/storage'

async function saved(dataDir: string) {
  const file = join(newFolder(), 'home.tar')
  return { file, summary: await backUp(file, await storageIn(dataDir)) }
}

async function restored(file: string) {
  const dataDir = newFolder()
  await restore(file, await storageIn(dataDir))
  return dataDir
}

/** A copy with a right checksum, in which `edit` has changed the names and texts. */
async function edited(path: string, edit: (text: string) => string) {
  const file = await open(path)
  const archive = new ArchiveReader(file)
  async function* entries() {
    for (const entry of (await archive.entries())!) {
      const text = (await archive.read(entry)).toString('latin1')
      yield entryOf(edit(entry.name), Buffer.from(edit(text), 'latin1'))
    }
  }
  const copy = join(newFolder(), 'edited.tar')
  await writeFile(copy, packArchive(entries())).finally(() => file.close())
  return copy
}

function inOrder(tables: Record<string, object[]>) {
  return Object.entries(tables).map(([name, rows]) => [
    name,
    rows.map((row) => JSON.stringify(row)).sort(),
  ])
}

test('a backup carries every row, the key and the files, in a private tar file', async () => {
  const { dataDir, stage, owner, device, clipId, expectFootageOn } = await startWithFootage({}, 6e6)
  await stage.as(owner, 'PATCH', `/devices/${device.id}`, { name: `Portón 门 🚪 '"\\` })
  await stage.as(owner, 'PATCH', '/account/delivery', { email: true })
  await stage.as(owner, 'POST', '/push-tokens', { token: 'a', platform: 'web' })
  await stage.event(device, { type: 'doorbell_ring' })
  await stage.server.invite()
  const db = await databaseIn(dataDir)
  const event = (await rowsIn(dataDir)).alertedEvents![0]
  const many = Array.from({ length: 1100 }, (_, index) => ({ ...event, eventId: `E-_${index}` }))
  await db.insertInto('alertedEvents').values(many).execute()

  const { file, summary } = await saved(dataDir)
  expect(summary).toEqual({ clips: 1, pictures: 2, lostClips: 0 })
  expect([pathsUnder(dirname(file)), statSync(file).mode & 0o777]).toEqual([[file], 0o600])
  expect(execFileSync('tar', ['-tf', file], { encoding: 'utf8' })).toContain(`clips/${clipId}\n`)

  const copy = await restored(file)
  const rows = await rowsIn(dataDir)
  const clocks = [{ ...rows.clocks![0], steppedAt: null }]
  expect(inOrder(await rowsIn(copy))).toEqual(inOrder({ ...rows, clocks }))
  for (const path of pathsUnder(copy)) expect(statSync(path).mode & 0o777, path).toBe(0o600)
  await expectFootageOn(await startStage({ dataDir: copy }))
})

test('the rows are those of one moment, and the server writes on meanwhile', async () => {
  const { dataDir, stage, owner, device, clipId } = await startWithFootage()
  const pages = snapshotOf(await databaseIn(dataDir))
  await pages.next()
  expect((await stage.event(device, { type: 'human' })).status).toBe(200)
  expect((await stage.as(owner, 'DELETE', `/devices/${device.id}`)).status).toBe(204)
  const rows = {}
  for await (const page of pages) rows[page.table] = page.rows
  expect(rows).toMatchObject({
    devices: [{ status: 'online', unreadAlerts: 1 }],
    alerts: [{ type: 'motion' }],
    clips: [{ id: clipId }],
  })
})

test('a backup waits for no writer', async () => {
  const { dataDir, stage } = await startWithFootage()
  await stage.server.close()
  const { db } = await storesIn(dataDir)
  const { summary } = await db.transaction().execute(async (writer) => {
    await writer.deleteFrom('clips').execute()
    return saved(dataDir)
  })
  expect(summary).toMatchObject({ clips: 1 })
})

test('a backup amid uploads and deletions restores with a file for every row', async () => {
  const { dataDir, stage, owner, device } = await startWithFootage({ cloudQuota: 1e-4 })
  let isBusy = true
  const traffic = (async () => {
    for (let step = 1; isBusy; step++) {
      await addClip(stage, device, stage.timeIn(step), { bytes: 20_000 })
      const event = { ...WITH_PICTURE, ts: stage.timeIn(-step * 60_000) }
      const { alertId } = (await stage.event(device, event)).body
      if (step % 2) await stage.as(owner, 'DELETE', `/alerts/${alertId}`)
      await stage.pass(0)
    }
  })()
  await expect.poll(async () => (await stage.alerts(owner)).length).toBeGreaterThan(3)
  const { file, summary } = await saved(dataDir).finally(() => (isBusy = false))
  await traffic
  expect(summary.lostClips).toBe(0)

  const copy = await restored(file)
  const after = await startStage({ dataDir: copy })
  const { clips, devices, alerts } = await rowsIn(copy)
  expect(await filesIn(copy, 'clips')).toEqual(clips!.map(({ id }) => id).sort())
  for (const { id, bytes } of clips!)
    expect((await download(after, owner, id)).body).toHaveLength(bytes)
  for (const { id } of alerts!.filter(({ hasThumbnail }) => hasThumbnail)) {
    expect((await after.as(owner, 'GET', `/alerts/${id}/thumbnail`)).body).toEqual(JPEG)
  }
  expect(devices![0].unreadAlerts).toBe(alerts!.length)
})

test('files that are gone or damaged are left out with their rows, and counted', async () => {
  const { dataDir, stage, owner, device, clipId, alertId } = await startWithFootage()
  const add = () => addClip(stage, device, stage.timeIn(-60_000))
  const [short, long, whole] = [await add(), await add(), await add()]
  const { clipFiles, blobs } = (await storesIn(dataDir)).files
  await clipFiles.delete(clipId)
  await clipFiles.write(short, createReadStream(import.meta.filename, { end: 9 }))
  await clipFiles.write(long, createReadStream(import.meta.filename))
  await blobs.delete(`thumbnail-${alertId}`)

  const { file, summary } = await saved(dataDir)
  expect(summary).toEqual({ clips: 1, pictures: 1, lostClips: 3 })
  const copy = await restored(file)
  expect((await rowsIn(copy)).clips).toMatchObject([{ id: whole }])
  expect(await filesIn(copy, 'clips')).toEqual([whole])
  const after = await startStage({ dataDir: copy })
  expect(await after.alerts(owner)).toMatchObject([{ thumbnailPath: null, clipId: null }])
})

test('neither command overwrites what is not its own', async () => {
  const { dataDir, stage, expectFootageOn } = await startWithFootage()
  const [{ file }, storage] = [await saved(dataDir), await storageIn(dataDir)]
  await backUp(file, storage)
  await expect(backUp(join(dataDir, 'master.key'), storage)).rejects.toThrow('not a homecam backup')
  await expect(backUp(file, { ...storage, signal: AbortSignal.abort() })).rejects.toThrow('aborted')
  expect(pathsUnder(dirname(file))).toEqual([file])
  await expect(restore(file, storage)).rejects.toThrow('overwrites nothing')
  await expectFootageOn(stage)

  const other = newFolder()
  writeFileSync(join(other, 'master.key'), Buffer.alloc(32))
  await expect(restore(file, await storageIn(other))).rejects.toThrow('overwrites nothing')
})

test('a bad archive is refused with its cause, and leaves the place ready for a good one', async () => {
  const { dataDir, clipId, expectFootageOn } = await startWithFootage()
  const { file } = await saved(dataDir)
  const bytes = readFileSync(file)
  const fileOf = (content) => {
    const path = join(newFolder(), 'bad.tar')
    writeFileSync(path, content)
    return path
  }
  const flipped = (at) => fileOf(bytes.map((byte, index) => (index === at ? byte ^ 1 : byte)))
  const replaced = (from, to) => edited(file, (text) => text.replaceAll(from, to))
  const cases = [
    [fileOf(''), 'not a homecam backup'],
    [fileOf(execFileSync('tar', ['-c', '-C', dataDir, 'master.key'])), 'not a homecam backup'],
    [newFolder(), 'not a file'],
    ...[600, 4096, -2048, -1].map((end) => [fileOf(bytes.subarray(0, end)), 'cut short']),
    ...[1540, bytes.length >> 1, bytes.length - 1].map((at) => [flipped(at), 'damaged']),
    [await replaced('"format":1', '"format":2'), 'later release'],
    [await replaced('"schema":"0', '"schema":"9'), 'later release'],
    [await replaced(`clips/${clipId}`, 'clips/../../out'), 'damaged'],
    [await replaced(`"${clipId}"`, '"../master.key"'), 'damaged'],
    [await replaced('rows/clips/', 'rows/unknown/'), 'Cannot use'],
  ]
  const target = join(newFolder(), 'server')
  const storage = await storageIn(target)
  const expectEmpty = async () => {
    expect(existsSync(target) ? pathsUnder(dirname(target)) : []).toEqual([])
    expect([await filesIn(target, 'clips'), await filesIn(target, 'blobs')]).toEqual([[], []])
  }
  for (const [bad, cause] of cases) {
    await expect(restore(bad!, storage)).rejects.toThrow(cause)
    await expectEmpty()
  }
  vi.spyOn(installation, 'bindToKey').mockRejectedValueOnce(new Error('At the last step'))
  await expect(restore(file, storage)).rejects.toThrow('At the last step')
  await expectEmpty()

  await restore(file, storage)
  await expectFootageOn(await startStage({ dataDir: target }))
})

test("the first release's backup restores whole", async () => {
  const dataDir = await restored(join(import.meta.dirname, 'fixtures', 'first-release-backup.tar'))
  const stage = await startStage({ dataDir })
  const owner = (await stage.post('/auth/signin', { email: 'a@example.com', password: PASSWORD }))
    .body
  const [alert] = await stage.alerts(owner)
  expect((await stage.as(owner, 'GET', alert.thumbnailPath)).body).toEqual(JPEG)
  expect(await stage.devices(owner)).toMatchObject([{ name: 'Portón', unreadAlerts: 1 }])
  const { key, body } = await download(stage, owner, alert.clipId)
  const other = await stage.pair(owner)
  expect((await upload(stage, other, { key, body })).status, 'its key opens it').toBe(200)
})
