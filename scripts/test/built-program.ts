import type { TestProject } from 'vitest/node'
import { build } from '../build'
import { HOMECAM } from '../paths'

/** The bundle starts in a fraction of the time that its sources take under tsx. */
export async function setup(project: TestProject) {
  await build(['program'])
  project.provide('homecam', HOMECAM)
}
