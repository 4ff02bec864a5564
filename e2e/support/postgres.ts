import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { realpathSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { findCondaProgram, findPgBouncer } from '../../scripts/programs'
import { LOOPBACK, freePort } from './ports'
import type { Rig } from './rig'

/** Neither program will run as root. In a user namespace, root's files are an ordinary user's. */
const NOT_AS_ROOT =
  process.getuid?.() === 0 ? ['unshare', '--user', '--map-user=1000', '--map-group=1000'] : []

/** Resolves to the address of its first database. Text sorts as in English, not by its bytes. */
export async function startPostgres(rig: Rig, settings: Record<string, string> = {}) {
  const initdb = findCondaProgram('postgresql')
  if (!initdb) throw new Error('PostgreSQL is missing. `npm run test:system` installs it.')
  const [data, passwordFile, password] = [rig.newFolder('postgres'), rig.file('pw'), randomUUID()]
  writeFileSync(passwordFile, password)
  const [command, ...args] = [
    ...[...NOT_AS_ROOT, initdb, '--pgdata', data, '--no-sync', '--encoding=UTF8'],
    ...['--locale=C', '--locale-provider=icu', '--icu-locale=en-US'],
    ...['--username=homecam', '--auth=scram-sha-256', `--pwfile=${passwordFile}`],
  ]
  execFileSync(command!, args, { cwd: rig.root })

  const port = await freePort()
  const all = { port, listen_addresses: LOOPBACK, unix_socket_directories: '', ...settings }
  await rig.start({
    name: 'PostgreSQL',
    command: [
      ...[...NOT_AS_ROOT, path.join(path.dirname(realpathSync(initdb)), 'postgres'), '-D', data],
      ...Object.entries(all).map(([name, value]) => `--${name}=${value}`),
    ],
    onStart: (started) => {
      const from = started.log.length
      return started.waitUntil('its start', () => /ready to accept/.test(started.log.slice(from)))
    },
  })
  return `postgres://homecam:${password}@${LOOPBACK}:${port}/postgres`
}

/** Resolves to the address of that database through the pooler. */
export async function startPgBouncer(
  rig: Rig,
  databaseUrl: string,
  mode: 'session' | 'transaction'
) {
  const pgbouncer = findPgBouncer()
  if (!pgbouncer) throw new Error('PgBouncer is missing. `npm run test:system` installs it.')
  const [url, port, folder] = [new URL(databaseUrl), await freePort(), rig.newFolder('pgbouncer')]
  const [config, users] = [path.join(folder, 'pgbouncer.ini'), path.join(folder, 'users')]
  writeFileSync(users, `"${url.username}" "${url.password}"\n`)
  const lines = [
    ...['[databases]', `* = host=${url.hostname} port=${url.port}`, '[pgbouncer]'],
    ...[`listen_addr = ${LOOPBACK}`, `listen_port = ${port}`, 'unix_socket_dir ='],
    ...['auth_type = scram-sha-256', `auth_file = ${users}`, `pool_mode = ${mode}`],
    // So that one transaction after another lands in different sessions.
    'server_round_robin = 1',
  ]
  writeFileSync(config, `${lines.join('\n')}\n`)
  await rig.start({
    name: 'PgBouncer',
    command: [...NOT_AS_ROOT, pgbouncer, config],
    onStart: (started) => started.waitUntil('its start', () => /process up/.test(started.log)),
  })
  return Object.assign(url, { port }).href
}
