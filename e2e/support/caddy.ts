import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { ROOT } from '../../scripts/paths'
import { freePort } from './ports'
import type { Rig } from './rig'

/** The Caddyfile that users get, with an authority of Caddy's own in place of ACME. */
export async function startCaddy(rig: Rig, serverPort: number) {
  if (!process.env.HOMECAM_IN_NAMESPACE) {
    throw new Error('Caddy listens on every network, so run it through scripts/in-namespace.sh')
  }
  const home = rig.newFolder('caddy')
  const address = `localhost:${await freePort()}`
  const offline = ['admin off', 'local_certs', 'skip_install_trust', 'auto_https disable_redirects']
  const config = ['{', ...offline, '}', `import "${path.join(ROOT, 'deploy', 'Caddyfile')}"`]
  writeFileSync(path.join(home, 'Caddyfile'), config.join('\n'))
  const program = await rig.start({
    name: 'Caddy',
    command: ['caddy', 'run'],
    cwd: home,
    env: {
      XDG_CONFIG_HOME: home,
      XDG_DATA_HOME: home,
      HOMECAM_PUBLIC_ADDRESS: address,
      HOMECAM_PORT: String(serverPort),
    },
    onStart: (started) =>
      started.waitUntil('its certificate', () => started.log.includes('certificate obtained')),
  })
  const authority = path.join(home, 'caddy/pki/authorities/local/root.crt')
  return Object.assign(program, { url: `https://${address}`, authority })
}
