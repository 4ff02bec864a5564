import type { Kysely } from 'kysely'
import { key, required } from './columns'

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('installation')
    .addColumn('keyFingerprint', 'text', key)
    .addColumn('fileStore', 'text', required)
    .execute()
}
