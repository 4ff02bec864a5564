import { randomUUID } from 'node:crypto'
import pg from 'pg'

/** The settings for one more server there. A user with a schema is quicker to make than a database. */
export async function newPlace<Settings extends { databaseUrl: string; s3Url: string }>(
  elsewhere: Settings
): Promise<Settings> {
  const [username, password] = [`u${randomUUID().replaceAll('-', '')}`, randomUUID()]
  const client = new pg.Client(elsewhere.databaseUrl)
  await client.connect()
  await client
    .query(
      `create user ${username} password '${password}'; create schema authorization ${username}`
    )
    .finally(() => client.end())
  const databaseUrl = Object.assign(new URL(elsewhere.databaseUrl), { username, password }).href
  return { ...elsewhere, databaseUrl, s3Url: `${elsewhere.s3Url}/${username}` }
}
