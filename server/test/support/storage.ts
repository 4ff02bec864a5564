import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { inject, onTestFinished } from 'vitest'
import { connectStores } from '../../src/storage/stores'

/** Set when the tests run on PostgreSQL and an S3 store. */
export const elsewhere: any = inject('elsewhere' as never)

/** Overrides `storageIn`, for a server that keeps everything in its folder in either run. */
export const AT_HOME = {
  databaseUrl: undefined,
  s3Url: undefined,
  s3AccessKey: undefined,
  s3SecretKey: undefined,
}

const places = new Map<string, Promise<object>>()

/** The storage settings of the server with that folder. */
export async function storageIn(dataDir: string): Promise<any> {
  if (!elsewhere) return { dataDir }
  const { newPlace } = await import('./new-place')
  if (!places.has(dataDir)) places.set(dataDir, newPlace(elsewhere))
  return { dataDir, ...(await places.get(dataDir)) }
}

export async function storesIn(dataDir: string) {
  const stores = await connectStores(await storageIn(dataDir))
  onTestFinished(stores.close)
  return stores
}

export async function databaseIn(dataDir: string) {
  return (await storesIn(dataDir)).db
}

export async function rowsIn(dataDir: string) {
  const db: any = await databaseIn(dataDir)
  const rows: Record<string, any[]> = {}
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = await db.selectFrom(name).selectAll().execute()
  }
  return rows
}

export async function filesIn(dataDir: string, folder: 'clips' | 'blobs') {
  if (elsewhere) return objectsIn(dataDir, `${folder}/`)
  return existsSync(join(dataDir, folder)) ? readdirSync(join(dataDir, folder)).sort() : []
}

export function pathsUnder(dir: string) {
  return readdirSync(dir, { recursive: true })
    .map((name) => join(dir, String(name)))
    .filter((path) => statSync(path).isFile())
}

/** The bytes of every row and object that lies outside the folder. */
export async function everythingElsewhere(dataDir: string) {
  if (!elsewhere) return Buffer.alloc(0)
  const { files } = await storesIn(dataDir)
  const objects = await Promise.all((await objectsIn(dataDir)).map((name) => files.root!.get(name)))
  return Buffer.concat([
    Buffer.from(JSON.stringify(await rowsIn(dataDir))),
    ...(objects as Buffer[]),
  ])
}

export async function everythingStoredIn(dataDir: string) {
  const files = pathsUnder(dataDir).map((path) => readFileSync(path))
  return Buffer.concat([...files, await everythingElsewhere(dataDir)])
}

async function objectsIn(dataDir: string, folder = '') {
  const { ListObjectsV2Command } = await import('@aws-sdk/client-s3')
  const { clientFor } = await import('../../src/storage/bucket')
  const { client, Bucket, prefix } = clientFor(await storageIn(dataDir))
  const Prefix = prefix + folder
  const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket, Prefix }))
  client.destroy()
  return Contents.map(({ Key }) => Key!.slice(Prefix.length)).sort()
}
