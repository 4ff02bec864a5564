import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { onTestFinished } from 'vitest'

/** Emits `mail` with the message, its session, and the function that accepts it. */
export async function startSmtp(host: string, { tlsCert, tlsKey, ...options }: any) {
  const logins: string[][] = []
  const smtp = new SMTPServer({
    ...(tlsCert
      ? { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) }
      : { disabledCommands: ['STARTTLS'] }),
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _, done) {
      logins.push([username, password])
      done(null, { user: username })
    },
    onData: async (stream, session, accept) =>
      smtp.emit('mail', await text(stream), session, accept),
    ...options,
  })
  // A client that refuses the certificate hangs up in the handshake.
  smtp.on('error', () => {})
  await once(smtp.listen(0, host), 'listening')
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)))
  const url = `${options.secure ? 'smtps' : 'smtp'}://${host}:${smtp.server.address().port}`
  return Object.assign(smtp, { url, logins })
}
