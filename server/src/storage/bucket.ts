import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { GetObjectCommand, NoSuchKey, S3Client, type S3ServiceException } from '@aws-sdk/client-s3'
import { Upload } from '@aws-sdk/lib-storage'
import { parseUrlWithoutLogin, UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import { StorageOutage } from '../base/errors'
import type { Database } from '../database/tables'
import type { BlobStore } from './blob-store'
import type { ClipFiles } from './clip-files'
import { Eraser } from './version-eraser'

const CONNECT_TIMEOUT_MS = 10_000
const SILENCE_TIMEOUT_MS = 30_000
/** A slow download holds one for its whole length. */
const MAX_CONNECTIONS = 500

const ADVICE: Record<string, string> = {
  NoSuchBucket: 'Make the bucket first.',
  InvalidAccessKeyId: 'Check --s3-access-key.',
  SignatureDoesNotMatch: 'Check --s3-secret-key.',
  AuthorizationHeaderMalformed: 'Check --s3-region.',
  AccessDenied: 'The key must be allowed to list, read, write and delete there.',
  RequestTimeTooSkewed: "Set this computer's clock.",
}

export interface BucketOptions {
  /** `https://HOST/BUCKET`, and after it a prefix if wanted. */
  s3Url?: string
  s3AccessKey?: string
  s3SecretKey?: string
  s3Region?: string
  log?: Logger
}

export function connectBucket(options: BucketOptions) {
  const place = clientFor(options)
  const { client, Bucket, prefix } = place
  const eraser = new Eraser(place, options.log)

  function filesUnder(folder: string): ClipFiles {
    const object = (name: string) => ({ Bucket, Key: `${prefix}${folder}${name}` })
    return {
      async write(name, bytes) {
        const params = { ...object(name), Body: Readable.from(bytes) }
        await new Upload({ client, params, queueSize: 1 }).done()
      },
      async read(name) {
        try {
          return (await client.send(new GetObjectCommand(object(name)))).Body as Readable
        } catch (error) {
          if (error instanceof NoSuchKey) return undefined
          throw error
        }
      },
      delete: (name) => eraser.delete(object(name).Key),
    }
  }

  return {
    clipFiles: filesUnder('clips/'),
    blobs: asBlobs(filesUnder('blobs/')),
    root: asBlobs(filesUnder('')),
    sweepVersions: (db: Database) => eraser.keepSweeping(db),
    close: () => eraser.close().then(() => client.destroy()),
  }
}

/** Everything is given, so that the SDK looks for no credentials and asks no metadata address. */
export function clientFor({ s3Url = '', s3AccessKey, s3SecretKey, s3Region }: BucketOptions) {
  const { endpoint, ...place } = parseAddress(s3Url)
  if (!s3AccessKey || !s3SecretKey) {
    throw new UserError('--s3-url needs --s3-access-key and --s3-secret-key.')
  }
  // Its notice is about later versions of itself, which an operator can do nothing about.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true'
  const agent = { maxSockets: MAX_CONNECTIONS }
  const client = new S3Client({
    endpoint,
    region: s3Region?.trim() ?? 'us-east-1',
    credentials: { accessKeyId: s3AccessKey.trim(), secretAccessKey: s3SecretKey.trim() },
    defaultsMode: 'standard',
    useDualstackEndpoint: false,
    useFipsEndpoint: false,
    forcePathStyle: true,
    // Not every S3-compatible store takes the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: SILENCE_TIMEOUT_MS,
      httpAgent: agent,
      httpsAgent: agent,
    },
  })
  client.middlewareStack.add((next) => (request) => next(request).catch(throwAsOutage))
  return { client, ...place }
}

function parseAddress(text: string) {
  const url = /^\s*https?:\/\/[^@?#]+$/i.test(text) && parseUrlWithoutLogin(text)
  const [Bucket, ...folders] = url ? url.pathname.split('/').filter(Boolean) : []
  if (!url || !Bucket || !/^[\w./-]+$/.test(url.pathname)) {
    throw new UserError(
      'Give --s3-url as https://HOST/BUCKET or https://HOST/BUCKET/PREFIX, with no login, and only letters, digits, ".", "_" and "-" in the names.'
    )
  }
  return { endpoint: url.origin, Bucket, prefix: folders.map((name) => `${name}/`).join('') }
}

/** The store's own error is left behind, since it may quote a key. */
function throwAsOutage(error: NodeJS.ErrnoException): never {
  if (error instanceof NoSuchKey) throw error
  const cause = error.code ?? error.name
  const message = `Cannot use the store of --s3-url: ${cause}. ${ADVICE[cause] ?? ''}`.trim()
  const status = (error as Partial<S3ServiceException>).$metadata?.httpStatusCode
  throw Object.assign(new StorageOutage(message), { status })
}

function asBlobs(files: ClipFiles): BlobStore {
  return {
    put: (name, bytes) => files.write(name, Readable.from(bytes)),
    async get(name) {
      const file = await files.read(name)
      return file && buffer(file).catch(throwAsOutage)
    },
    delete: files.delete,
  }
}
