import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer, request } from 'node:http'
import * as s3 from '@aws-sdk/client-s3'
import { pino } from 'pino'
import { expect, onTestFinished, test } from 'vitest'
import { clientFor } from '../src/storage/bucket'
import { addClip } from './support/clips'
import { startWithFootage } from './support/footage'
import { JPEG, newFolder } from './support/stage'
import { elsewhere, storageIn } from './support/storage'

/** Passes requests on to the store, except those for which `gate.refuses` gives a status. */
async function gateTo(address: string) {
  const url = new URL(address)
  const { port } = url
  const gate = { url: '', seen: [] as string[], refuses: (_path: string) => 0 }
  const server = createServer((asked, reply) => {
    const { method, url: path, headers } = asked
    gate.seen.push(path!)
    const status = gate.refuses(path!)
    if (status) return reply.writeHead(status).end('<Error><Code>Refused</Code></Error>')
    const onward = request({ host: url.hostname, port, method, path, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode!, answer.headers))
    )
    asked.pipe(onward.on('error', () => reply.destroy()))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  url.port = String((server.address() as any).port)
  return Object.assign(gate, { url: url.href })
}

async function startOnBucket({ isVersioned = true, refuses = (_path: string) => 0 } = {}) {
  const s3Url = new URL(
    `/${isVersioned ? 'versioned' : 'homecam'}/${randomUUID()}`,
    elsewhere.s3Url
  ).href
  const { client, Bucket, prefix } = clientFor({ ...elsewhere, s3Url })
  onTestFinished(() => client.destroy())
  if (isVersioned) {
    await client.send(new s3.CreateBucketCommand({ Bucket })).catch(() => {})
    const VersioningConfiguration = { Status: 'Enabled' } as const
    await client.send(new s3.PutBucketVersioningCommand({ Bucket, VersioningConfiguration }))
  }
  const gate = Object.assign(await gateTo(s3Url), { refuses })
  const logged: string[] = []
  const log = pino({}, { write: (line) => logged.push(line) })
  const storage = { ...(await storageIn(newFolder())), s3Url: gate.url }
  const object = (name: string) => ({ Bucket, Key: prefix + name })
  return {
    ...(await startWithFootage({ ...storage, log })),
    gate,
    logged: (text: string) => logged.filter((line) => line.includes(text)),
    put: (name: string) => client.send(new s3.PutObjectCommand({ ...object(name), Body: 'x' })),
    hide: (name: string) => client.send(new s3.DeleteObjectCommand(object(name))),
    /** A name for each version and each marker. */
    async stored(folder = '') {
      const { Versions = [], DeleteMarkers = [] } = await client.send(
        new s3.ListObjectVersionsCommand({ Bucket, Prefix: prefix + folder })
      )
      return [...Versions, ...DeleteMarkers].map(({ Key }) => Key!.slice(prefix.length)).sort()
    },
  }
}

const removeDevice = async ({ stage, owner, device, alertId }) => {
  await stage.as(owner, 'DELETE', `/alerts/${alertId}`)
  expect((await stage.as(owner, 'DELETE', `/devices/${device.id}`)).status).toBe(204)
  await stage.pass(0)
}

test('what is deleted leaves no version and no marker', async () => {
  const home = await startOnBucket()
  await home.stage.call('PUT', '/device/thumbnail', { token: home.device.secret, body: JPEG })
  await addClip(home.stage, home.device, home.stage.timeIn(0), { bytes: 6e6 })
  await removeDevice(home)
  await expect.poll(() => home.stored()).toEqual(['server'])
})

test('a start erases what was left hidden, but nothing that is listed or is not ours', async () => {
  const { stage, device, clipId, alertId, put, hide, stored, logged, expectFootageOn } =
    await startOnBucket()
  const [byMistake, foreign] = [`clips/${await addClip(stage, device)}`, 'clips/notes.txt']
  const deleted = [`clips/${randomUUID()}`, `blobs/thumbnail-${randomUUID()}`]
  await stage.call('PUT', '/device/thumbnail', { token: device.secret, body: JPEG })
  for (const name of [...deleted, foreign]) await put(name)
  for (const name of [...deleted, foreign, byMistake]) await hide(name)

  await stage.restartAfter(0)
  await expect
    .poll(() => logged('Erased').map((line) => JSON.parse(line).msg))
    .toEqual(["Erased the bucket's old versions of 3 deleted or replaced files (0.0 MB)"])
  const whole = [`clips/${clipId}`, `blobs/thumbnail-${alertId}`, `blobs/thumbnail-${device.id}`]
  expect(await stored()).toEqual(
    [...whole, byMistake, byMistake, foreign, foreign, 'server'].sort()
  )
  await expectFootageOn(stage)
})

test.each([/[?&]versions/, /[?&]versionId=/])(
  'a key that is refused %s still deletes, is named once, and catches up when it may',
  async (call) => {
    const home = await startOnBucket({ refuses: (path) => (call.test(path) ? 403 : 0) })
    await removeDevice(home)
    // The removal and the sweep may each leave a marker.
    const [clip, ...markers] = await home.stored('clips/')
    expect(new Set(markers)).toEqual(new Set([clip]))
    expect(home.logged('s3:DeleteObjectVersion')).toHaveLength(1)
    home.gate.refuses = () => 0
    await home.stage.restartAfter(0)
    await expect.poll(() => home.stored()).toEqual(['server'])
  }
)

test.each([0, 403, 501])(
  'without versioning, where a list of versions gives %i, a deletion is one call and no warning',
  async (status) => {
    const refuses = (path: string) => (/[?&]versions/.test(path) ? status : 0)
    const home = await startOnBucket({ isVersioned: false, refuses })
    await removeDevice(home)
    expect(await home.stored()).toEqual(['server'])
    expect(
      home.gate.seen.filter(
        (path) => path.includes('?') && /prefix=[^&]*(thumbnail|clips%2F\w)/.test(path)
      )
    ).toEqual([])
    expect(home.logged('versions')).toEqual([])
  }
)
