import { startPostgres } from './postgres'
import type { Rig } from './rig'
import { startSeaweed } from './seaweed'

export { newPlace } from '../../server/test/support/new-place'

/** The server's settings for PostgreSQL and an S3 store. */
export type Elsewhere = Awaited<ReturnType<typeof startElsewhere>>

export async function startElsewhere(rig: Rig, postgresSettings?: Record<string, string>) {
  const [bucket, databaseUrl] = await Promise.all([
    startSeaweed(rig),
    startPostgres(rig, postgresSettings),
  ])
  return { ...bucket, databaseUrl }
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
