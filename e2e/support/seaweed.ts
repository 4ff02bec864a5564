import { randomUUID } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import { CreateBucketCommand, PutObjectCommand } from '@aws-sdk/client-s3'
import { findCondaProgram } from '../../scripts/programs'
import { clientFor } from '../../server/src/blobs/bucket'
import { LOOPBACK, freePort } from './ports'
import type { Rig } from './rig'

/** An S3 store that checks signatures. Resolves to the settings for its one bucket. */
export async function startSeaweed(rig: Rig) {
  const weed = findCondaProgram('seaweedfs')
  if (!weed) throw new Error('SeaweedFS is missing. `npm run test:system` installs it.')
  const [accessKey, secretKey, config] = [randomUUID(), randomUUID(), rig.file('s3.json')]
  const identity = { name: 'homecam', credentials: [{ accessKey, secretKey }], actions: ['Admin'] }
  writeFileSync(config, JSON.stringify({ identities: [identity] }))

  const ports = new Set<number>()
  while (ports.size < 8) ports.add(await freePort())
  const portFlags = ['s3', 'master', 'volume', 'filer']
    .flatMap((part) => [`${part}.port`, `${part}.port.grpc`])
    .map((flag, index) => `-${flag}=${[...ports][index]}`)
  const settings = {
    s3Url: `http://${LOOPBACK}:${[...ports][0]}/homecam`,
    s3AccessKey: accessKey,
    s3SecretKey: secretKey,
  }

  const { client, Bucket } = clientFor(settings)
  // The first write makes the volumes, which takes a while.
  async function takesWrites() {
    await client.send(new CreateBucketCommand({ Bucket })).catch(() => {})
    return client.send(new PutObjectCommand({ Bucket, Key: 'first', Body: 'x' })).catch(() => false)
  }
  await rig.start({
    name: 'SeaweedFS',
    command: [
      ...[weed, 'server', `-dir=${rig.newFolder('seaweed')}`, ...portFlags],
      ...[`-ip=${LOOPBACK}`, `-ip.bind=${LOOPBACK}`, '-master.telemetry=false'],
      ...['-master.peers=none', '-master.volumeSizeLimitMB=1024'],
      ...['-volume.max=50', '-volume.preStopSeconds=0', '-volume.minFreeSpace=100MiB'],
      ...['-s3', `-s3.config=${config}`, '-s3.port.iceberg=0'],
    ],
    onStart: (started) => started.waitUntil('its first write', takesWrites),
  })
  client.destroy()
  return settings
}
