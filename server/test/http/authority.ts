import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

const NEW_KEY = '-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes'

/** A private certificate authority in that folder. Its certificates last two days. */
export function newAuthority(dir: string) {
  const openssl = (line: string) =>
    execFileSync('openssl', line.split(' '), { cwd: dir, stdio: 'pipe' })
  openssl(
    `req -x509 ${NEW_KEY} -days 2 -subj /CN=Household -addext keyUsage=keyCertSign -keyout ca.key -out ca.pem`
  )
  return {
    file: join(dir, 'ca.pem'),
    openssl,
    issue(name = 'server', altNames = 'DNS:localhost,IP:127.0.0.1') {
      writeFileSync(join(dir, 'names'), `subjectAltName=${altNames}`)
      openssl(`req ${NEW_KEY} -subj /CN=${name} -keyout ${name}.key -out request`)
      openssl(
        `x509 -req -in request -days 2 -CA ca.pem -CAkey ca.key -CAcreateserial -extfile names -out ${name}.pem`
      )
      return { tlsCert: join(dir, `${name}.pem`), tlsKey: join(dir, `${name}.key`) }
    },
  }
}
