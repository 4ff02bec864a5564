import { fileURLToPath } from 'node:url'

/**
 * A global setup that gives each worker a network namespace, so that tests with the same addresses
 * and ports run side by side. Vitest and Playwright have no setting for a worker's command, but
 * both fork, and a fork runs `process.execPath`.
 */
export default function isolateWorkers() {
  process.env.REAL_NODE ??= process.execPath
  process.execPath = fileURLToPath(new URL('node-in-namespace.sh', import.meta.url))
}
