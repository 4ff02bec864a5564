import { startElsewhere, type Elsewhere } from './elsewhere'
import { Rig } from './rig'

/** Vitest's global setup for the server's tests on PostgreSQL and an S3 store. */
export async function setup(project: { provide(name: string, value: Elsewhere): void }) {
  const rig = new Rig()
  project.provide('elsewhere', await startElsewhere(rig, { fsync: 'off' }))
  return () => rig.close()
}
