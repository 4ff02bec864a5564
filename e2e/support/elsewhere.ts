import { randomUUID } from 'node:crypto'
import { newDatabase, startPostgres } from './postgres'
import type { Rig } from './rig'
import { startSeaweed } from './seaweed'

/** The server's settings for PostgreSQL and an S3 store. */
export type Elsewhere = Awaited<ReturnType<typeof startElsewhere>>

export async function startElsewhere(rig: Rig, postgresSettings?: Record<string, string>) {
  const [bucket, databaseUrl] = await Promise.all([
    startSeaweed(rig),
    startPostgres(rig, postgresSettings),
  ])
  return { ...bucket, databaseUrl }
}

/** An empty database and prefix there, for one server. */
export async function newPlace(elsewhere: Elsewhere): Promise<Elsewhere> {
  const databaseUrl = await newDatabase(elsewhere.databaseUrl)
  return { ...elsewhere, databaseUrl, s3Url: `${elsewhere.s3Url}/${randomUUID()}` }
}

/** The same settings as the `homecam` command takes them. */
export function variablesFor(place: Partial<Elsewhere>) {
  return {
    HOMECAM_DATABASE_URL: place.databaseUrl ?? '',
    HOMECAM_S3_URL: place.s3Url ?? '',
    HOMECAM_S3_ACCESS_KEY: place.s3AccessKey ?? '',
    HOMECAM_S3_SECRET_KEY: place.s3SecretKey ?? '',
  }
}
