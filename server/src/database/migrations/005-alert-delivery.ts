import type { Kysely } from 'kysely'
import { partOf, required } from './columns'

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('alertDeliveries')
    .addColumn('userId', 'text', (column) => partOf('users.id')(column).primaryKey())
    .addColumn('byEmail', 'integer', required)
    .addColumn('ntfyTopic', 'text')
    .execute()
}
