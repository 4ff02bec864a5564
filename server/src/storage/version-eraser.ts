import { setMaxListeners } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { DeleteObjectCommand, ListObjectVersionsCommand, type S3Client } from '@aws-sdk/client-s3'
import { HOUR_MS } from '@homecam/protocol'
import type { Logger } from 'pino'
import { severalAtOnce } from '../base/concurrency'
import type { Database } from '../database/tables'
import { blobName } from './blob-store'

const SWEEP_INTERVAL_MS = 6 * HOUR_MS
/** The key lacks the right, the version is locked, or the store has no such call. */
const REFUSALS = [400, 401, 403, 405, 409, 501]
/** Of the server's own files. Nothing else under the prefix is touched. */
const FILE_NAME = new RegExp(`^(?:clips/|blobs/${blobName('')})([\\da-f-]{36})$`)

interface Place {
  client: S3Client
  Bucket: string
  prefix: string
}

/** In a bucket with versioning, a plain delete or overwrite only hides the bytes. This erases them. */
export class Eraser {
  private isVersioned = false
  private hasWarned = false
  private sweeping?: Promise<void>
  private stop = new AbortController()

  constructor(
    private place: Place,
    private log?: Logger
  ) {
    setMaxListeners(0, this.stop.signal)
  }

  /** The plain delete comes first, since it needs no further right. */
  async delete(Key: string) {
    const { client, Bucket } = this.place
    const { DeleteMarker } = await client.send(new DeleteObjectCommand({ Bucket, Key }))
    this.isVersioned ||= !!DeleteMarker
    if (this.isVersioned) await this.eraseHidden(Key).catch((error) => this.bearRefusal(error))
  }

  keepSweeping(db: Database) {
    const { signal } = this.stop
    const repeat = async () => {
      do {
        await this.sweep(db)
          .catch((error) => this.bearRefusal(error))
          .catch((err: unknown) => {
            if (!signal.aborted) this.log?.warn({ err }, 'Could not look for old versions of files')
          })
      } while (await sleep(SWEEP_INTERVAL_MS, true, { signal, ref: false }).catch(() => false))
    }
    this.sweeping = repeat()
  }

  async close() {
    this.stop.abort()
    await this.sweeping
  }

  /** Takes replaced pictures, and what an earlier release or a key without the right left hidden. */
  private async sweep(db: Database) {
    const { prefix } = this.place
    const erased = { files: 0, bytes: 0 }
    const hidden: { Key: string; madeAt: number }[] = []
    for (const folder of ['clips/', 'blobs/']) {
      for await (const { Key, madeAt, isHidden } of this.versionsUnder(prefix + folder)) {
        if (isHidden) hidden.push({ Key, madeAt })
      }
    }
    try {
      await severalAtOnce([...new Set(oldestFirst(hidden).map(({ Key }) => Key))], async (key) => {
        const id = FILE_NAME.exec(key.slice(prefix.length))?.[1]
        if (!id) return
        const versions = await this.eraseHidden(key, async (hasCurrent) => {
          // Somebody else has deleted or replaced what is still listed, and may want it back.
          if (hasCurrent && !key.startsWith(`${prefix}clips/`)) return true
          return !(await isListed(db, id))
        })
        erased.files += Math.sign(versions.length)
        erased.bytes += versions.reduce((sum, { Size }) => sum + Size, 0)
      })
    } finally {
      const what = `${erased.files} deleted or replaced files (${(erased.bytes / 1e6).toFixed(1)} MB)`
      if (erased.files > 0) this.log?.info(`Erased the bucket's old versions of ${what}`)
    }
  }

  /** Markers go last, so that a failure brings no deleted file back. */
  private async eraseHidden(Key: string, mayErase?: (hasCurrent: boolean) => Promise<boolean>) {
    const { client, Bucket } = this.place
    const all = []
    for await (const version of this.versionsUnder(Key)) if (version.Key === Key) all.push(version)
    const hidden = oldestFirst(all.filter(({ isHidden }) => isHidden))
    if (mayErase && !(await mayErase(hidden.length < all.length))) return []
    const sending = { abortSignal: this.stop.signal }
    for (const areMarkers of [false, true]) {
      await severalAtOnce(
        hidden.filter(({ isMarker }) => isMarker === areMarkers),
        ({ VersionId }) => client.send(new DeleteObjectCommand({ Bucket, Key, VersionId }), sending)
      )
    }
    return hidden
  }

  private async *versionsUnder(Prefix: string) {
    const { client, Bucket } = this.place
    let from = {}
    for (;;) {
      const page = await client.send(new ListObjectVersionsCommand({ Bucket, Prefix, ...from }), {
        abortSignal: this.stop.signal,
      })
      const entries = [
        ...(page.Versions ?? []).map((version) => ({ ...version, isMarker: false })),
        ...(page.DeleteMarkers ?? []).map((marker) => ({ ...marker, Size: 0, isMarker: true })),
      ]
      for (const { Key, VersionId, IsLatest, LastModified, Size = 0, isMarker } of entries) {
        if (!Key || !VersionId) continue
        this.isVersioned ||= VersionId !== 'null'
        const isHidden = isMarker || IsLatest === false
        yield { Key, VersionId, Size, isMarker, isHidden, madeAt: Number(LastModified) }
      }
      if (!page.IsTruncated || !page.NextKeyMarker) return
      from = { KeyMarker: page.NextKeyMarker, VersionIdMarker: page.NextVersionIdMarker }
    }
  }

  /** Trying again at once would not help, and would hold up every later deletion. */
  private bearRefusal(error: unknown) {
    if (!REFUSALS.includes((error as { status: number }).status)) throw error
    if (!this.isVersioned || this.hasWarned) return
    this.hasWarned = true
    this.log?.warn(
      'The store of --s3-url keeps deleted footage as old versions, and refuses to erase them. Allow the key s3:ListBucketVersions and s3:DeleteObjectVersion, and lift any object lock. They are then erased.'
    )
  }
}

/** A refusal ends the work, and object locks expire in this order. */
function oldestFirst<Version extends { madeAt: number }>(versions: Version[]) {
  return versions.sort((a, b) => a.madeAt - b.madeAt)
}

async function isListed(db: Database, id: string) {
  const listed = await db
    .selectFrom('clips')
    .select('id')
    .where('id', '=', id)
    .unionAll(db.selectFrom('alerts').select('id').where('id', '=', id))
    .executeTakeFirst()
  return !!listed
}
