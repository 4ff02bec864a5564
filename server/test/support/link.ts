import { once } from 'node:events'
import { connect, createServer, type Socket } from 'node:net'
import { onTestFinished } from 'vitest'

/** A way to that address that the test can break. */
export async function linkTo(address: string) {
  const url = new URL(address)
  const target = { host: url.hostname, port: Number(url.port) }
  const sockets = new Set<Socket>()
  const link = {
    url: '',
    state: 'up' as 'up' | 'down' | 'silent',
    /** Goes down at the first reply that holds this text, which is lost. */
    breakAt: undefined as string | undefined,
    become(state: typeof link.state) {
      Object.assign(link, { state, breakAt: undefined })
      for (const socket of sockets) socket.destroy()
    },
  }
  const server = createServer((near) => {
    if (link.state === 'down') return near.destroy()
    const far = connect(target)
    for (const socket of [near, far]) {
      sockets.add(socket.on('error', () => {}).on('close', () => [near.destroy(), far.destroy()]))
    }
    if (link.state === 'silent') return
    near.pipe(far).on('data', (reply) => {
      if (link.breakAt && reply.includes(link.breakAt)) link.become('down')
      else near.write(reply)
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())
  url.port = String((server.address() as any).port)
  return Object.assign(link, { url: url.href })
}
