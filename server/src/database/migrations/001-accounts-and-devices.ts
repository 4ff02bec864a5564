import { type Kysely, sql } from 'kysely'
import { createIndexes, key, partOf, required, unique } from './columns'

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', unique)
    .addColumn('passwordHash', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('locale', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute()

  await schema
    .createTable('invitations')
    .addColumn('codeHash', 'text', key)
    .addColumn('expiresAt', 'text', required)
    .execute()

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('generation', 'integer', required)
    .addColumn('parentGeneration', 'integer')
    .addColumn('rotatedAt', 'text', required)
    .addColumn('endedAt', 'text')
    .execute()

  await schema
    .createTable('devices')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('serial', 'text')
    .addColumn('secretHash', 'text', (column) => column.unique())
    .addColumn('type', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('room', 'text')
    .addColumn('timeZone', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('offlineCause', 'text')
    .addColumn('lastSeenAt', 'text', required)
    .addColumn('heartbeatDueAt', 'text')
    .addColumn('pictureDueAt', 'text')
    .addColumn('firmware', 'text', required)
    .addColumn('batteryPct', 'integer')
    .addColumn('cardState', 'text', required)
    .addColumn('cardFreeMb', 'integer')
    .addColumn('channels', 'text', required)
    .addColumn('streamRoomId', 'text', unique)
    .addColumn('thumbnailAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute()

  await schema
    .createTable('pairingTokens')
    .addColumn('tokenHash', 'text', key)
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('expiresAt', 'text', required)
    .addColumn('claimedBySerial', 'text')
    .execute()

  await schema
    .createIndex('devices_serial')
    .on('devices')
    .column('serial')
    .unique()
    .where(sql.ref('status'), '!=', 'removed')
    .execute()

  await createIndexes(schema, [
    ['sessions', ['userId']],
    ['sessions', ['endedAt', 'rotatedAt']],
    ['devices', ['ownerId']],
    ['devices', ['heartbeatDueAt']],
    ['devices', ['status', 'pictureDueAt']],
  ])
}
