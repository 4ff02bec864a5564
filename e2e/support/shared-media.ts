import { existsSync } from 'node:fs'
import path from 'node:path'
import { ROOT } from '../../scripts/paths'

const SHARED = path.join(ROOT, '..', 'shared')
export const SHARED_MODELS = path.join(SHARED, 'models')

/** A file of the real footage and sound beside the checkout. In CI its tests are never skipped. */
export function sharedMedia(name: string) {
  const file = path.join(SHARED, 'media', name)
  return {
    file,
    skip: !existsSync(file) && !process.env.CI,
    reason: `It needs ../shared/media/${name}`,
  }
}
