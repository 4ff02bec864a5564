import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely'

export const key = (column: Column) => column.primaryKey().notNull()
export const required = (column: Column) => column.notNull()
export const unique = (column: Column) => column.notNull().unique()
export const partOf = (parent: string) => (column: Column) =>
  column.notNull().references(parent).onDelete('cascade')

export async function createIndexes(
  schema: Kysely<unknown>['schema'],
  indexes: [table: string, columns: string[]][]
) {
  for (const [table, columns] of indexes) {
    const name = [table, ...columns].join('_')
    await schema.createIndex(name).on(table).columns(columns).execute()
  }
}
