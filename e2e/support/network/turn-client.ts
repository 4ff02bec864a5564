import { field, masked, message, uint16 } from '../../../cli/src/doctor/stun'
import { connectToRelay, type Login } from '../../../cli/src/doctor/turn-client'

export { GRANTED } from '../../../cli/src/doctor/turn-client'

const METHOD = { refresh: 0x4, permit: 0x8, send: 0x16 }
const FIELD = { peer: 0x12, data: 0x13 }

export const TCP = 6

/** The doctor's client over TCP, with the requests that show what a relay allows. */
export async function turnClient(host: string, login: Login) {
  const connection = await connectToRelay('tcp', host, 3478)
  const client = connection.as(login)
  return {
    ...client,
    refresh: () => client.request(METHOD.refresh),
    permit: (address: string) => client.request(METHOD.permit, peer(address, 1)),
    send(address: string, port: number, text: string) {
      const data = field(FIELD.data, Buffer.from(text))
      connection.send(message(METHOD.send, [peer(address, port), data]))
    },
    close: () => void connection.close(),
  }
}

function peer(address: string, port: number) {
  const bytes = Buffer.from(address.split('.').map(Number))
  return field(FIELD.peer, Buffer.concat([uint16(1), masked(uint16(port)), masked(bytes)]))
}
