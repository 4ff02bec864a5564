import type { Kysely } from 'kysely'
import { createIndexes, key, partOf, required } from './columns'

export async function up({ schema }: Kysely<unknown>) {
  await schema.alterTable('alertedEvents').addColumn('alertId', 'text').execute()

  await schema
    .createTable('rings')
    .addColumn('id', 'text', key)
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('channel', 'integer', required)
    .addColumn('occurredAt', 'text', required)
    .addColumn('endsAt', 'text', required)
    .addColumn('answeredBy', 'text')
    .execute()

  await schema
    .createTable('pushTokens')
    .addColumn('sessionId', 'text', (column) => partOf('sessions.id')(column).primaryKey())
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('token', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute()

  await createIndexes(schema, [
    ['rings', ['deviceId']],
    ['rings', ['endsAt']],
    ['pushTokens', ['userId']],
  ])
}
