import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { connectSqlite } from '../../src/database/sqlite'
import { unflushed } from '../../src/database/unflushed'
import { newFolder } from '../support/stage'

const [NORMAL, FULL] = [1, 2]

test('only a marked statement goes unflushed, and a kept one survives its failure', async () => {
  const db = connectSqlite(join(newFolder(), 'test.db'))
  onTestFinished(() => db.destroy())
  await sql`create table notes (id integer primary key, mode integer)`.execute(db)
  const note = (id: number, mark = sql``) =>
    sql`insert into notes select ${id}, synchronous from pragma_synchronous ${mark}`.execute(db)

  await note(1, unflushed)
  await note(2)
  await expect(note(1, unflushed)).rejects.toThrow('UNIQUE')
  await note(3)
  await note(4, unflushed)
  const { rows } = await sql`select mode from notes order by id`.execute(db)
  expect(rows).toEqual([NORMAL, FULL, FULL, NORMAL].map((mode) => ({ mode })))
})
