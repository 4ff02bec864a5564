import type { Kysely } from 'kysely'
import { createIndexes, key, partOf, required } from './columns'

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('cloudPlans')
    .addColumn('deviceId', 'text', (column) => partOf('devices.id')(column).primaryKey())
    .addColumn('active', 'integer', required)
    .addColumn('retentionDays', 'integer', required)
    .addColumn('purgeDueAt', 'text', required)
    .addColumn('droppedUntil', 'text')
    .execute()

  await schema
    .createTable('clips')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('uploadId', 'text', required)
    .addColumn('channel', 'integer', required)
    .addColumn('eventType', 'text')
    .addColumn('startAt', 'text', required)
    .addColumn('endAt', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('wrappedKey', 'text', required)
    .addUniqueConstraint('clips_upload', ['deviceId', 'uploadId'])
    .execute()

  await schema
    .createTable('discardedClips')
    .addColumn('id', 'text', key)
    .addColumn('dueAt', 'text', required)
    .execute()

  await createIndexes(schema, [
    ['cloudPlans', ['purgeDueAt']],
    ['clips', ['deviceId', 'channel', 'endAt']],
    ['clips', ['ownerId', 'endAt', 'bytes']],
  ])
}
