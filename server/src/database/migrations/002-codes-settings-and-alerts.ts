import { type Kysely, sql } from 'kysely'
import { createIndexes, key, partOf, required } from './columns'

export async function up(db: Kysely<unknown>) {
  const { schema } = db
  const devices = schema.alterTable('devices')
  await devices.addColumn('settings', 'text').execute()
  await devices.addColumn('orientation', 'text').execute()
  await devices.addColumn('removedAt', 'text').execute()
  await devices
    .addColumn('unreadAlerts', 'integer', (column) => column.notNull().defaultTo(0))
    .execute()
  await sql`update devices set "removedAt" = "lastSeenAt" where status = 'removed'`.execute(db)

  await schema
    .createTable('mailCodes')
    .addColumn('emailHash', 'text', key)
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute()

  await schema
    .createTable('alerts')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('channel', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('occurredAt', 'text', required)
    .addColumn('hasThumbnail', 'integer', required)
    .addColumn('read', 'integer', required)
    .execute()

  await schema
    .createTable('alertedEvents')
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('eventId', 'text', required)
    .addColumn('channel', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('occurredAt', 'text', required)
    .addColumn('receivedAt', 'text', required)
    .addPrimaryKeyConstraint('alertedEvents_key', ['deviceId', 'eventId'])
    .execute()

  await schema.createTable('discardedThumbnails').addColumn('id', 'text', key).execute()

  await createIndexes(schema, [
    ['devices', ['removedAt']],
    ['mailCodes', ['expiresAt']],
    ['alerts', ['ownerId', 'occurredAt', 'id']],
    ['alerts', ['ownerId', 'type', 'occurredAt', 'id']],
    ['alerts', ['ownerId', 'read', 'occurredAt', 'id']],
    ['alerts', ['deviceId', 'occurredAt', 'id']],
    ['alerts', ['deviceId', 'type', 'occurredAt', 'id']],
    ['alerts', ['deviceId', 'read', 'occurredAt', 'id']],
    ['alertedEvents', ['deviceId', 'channel', 'type', 'occurredAt']],
    ['alertedEvents', ['receivedAt']],
  ])
}
