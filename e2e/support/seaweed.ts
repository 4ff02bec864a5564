import { randomUUID } from 'node:crypto'
import { readdirSync, rmSync, writeFileSync } from 'node:fs'
import { CreateBucketCommand, PutObjectCommand } from '@aws-sdk/client-s3'
import { findCondaProgram } from '../../scripts/programs'
import { clientFor } from '../../server/src/storage/bucket'
import { LOOPBACK, freePort } from './ports'
import type { Rig } from './rig'

/** An S3 store that checks signatures. Resolves to the settings for its one bucket. */
export async function startSeaweed(rig: Rig) {
  const weed = findCondaProgram('seaweedfs')
  if (!weed) throw new Error('SeaweedFS is missing. `npm run test:system` installs it.')
  const [accessKey, secretKey, config] = [randomUUID(), randomUUID(), rig.file('s3.json')]
  const identity = { name: 'homecam', credentials: [{ accessKey, secretKey }], actions: ['Admin'] }
  writeFileSync(config, JSON.stringify({ identities: [identity] }))

  const ports = await Promise.all(Array.from({ length: 8 }, freePort))
  const portFlags = ['s3', 'master', 'volume', 'filer']
    .flatMap((part) => [`${part}.port`, `${part}.port.grpc`])
    .map((flag, index) => `-${flag}=${ports[index]}`)
  const settings = {
    s3Url: `http://${LOOPBACK}:${ports[0]}/homecam`,
    s3AccessKey: accessKey,
    s3SecretKey: secretKey,
  }

  const { client, Bucket } = clientFor(settings)
  const write = () => client.send(new PutObjectCommand({ Bucket, Key: 'first', Body: 'x' }))
  // It takes one write, and then holds the next for the quarter of a minute that it warms up.
  async function takesWrites() {
    await client.send(new CreateBucketCommand({ Bucket })).catch(() => {})
    return write()
      .then(write)
      .catch(() => false)
  }
  const program = await rig.start({
    name: 'SeaweedFS',
    command: [
      ...[weed, 'server', `-dir=${rig.newFolder('seaweed')}`, ...portFlags],
      ...[`-ip=${LOOPBACK}`, `-ip.bind=${LOOPBACK}`, '-master.telemetry=false'],
      ...['-master.peers=none', '-master.volumeSizeLimitMB=1024'],
      ...['-volume.max=50', '-volume.preStopSeconds=0', '-volume.minFreeSpace=100MiB'],
      ...['-s3', `-s3.config=${config}`, '-s3.port.iceberg=0'],
    ],
    onStart: (started) => started.waitUntil('its first writes', takesWrites),
  })
  client.destroy()
  // It takes long over a tidy stop, and its data is not wanted.
  const stop = program.stop.bind(program)
  program.stop = async () => {
    await stop('SIGKILL')
    for (const name of readdirSync('/tmp')) {
      const port = /^seaweedfs-.*-(\d+)\.sock$/.exec(name)?.[1]
      if (ports.includes(Number(port))) rmSync(`/tmp/${name}`)
    }
  }
  return settings
}
