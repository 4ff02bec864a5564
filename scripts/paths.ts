import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))
export const MOBILE = path.join(ROOT, 'mobile')
export const CACHE = path.join(ROOT, '.cache')

/** It has to lie inside the checkout, where the bundle finds node_modules. */
export const DIST = path.resolve(ROOT, process.env.HOMECAM_DIST || 'dist')
export const HOMECAM = path.join(DIST, 'homecam.js')

/** Where the user typed the command. npm itself moves to the checkout's root. */
export const USER_FOLDER = process.env.INIT_CWD ?? process.cwd()

/** Goes before a command that must reach no network but its own. */
export const IN_NAMESPACE = ['sh', path.join(ROOT, 'scripts', 'in-namespace.sh')]

export function tool(name: string) {
  return path.join(ROOT, 'node_modules', '.bin', name)
}
