import { DEVICE_SOCKET_PATH } from '@homecam/protocol'
import { expect, test, vi } from 'vitest'
import { TRUSTING, via } from '../http/callers'
import { signal } from '../sockets/household'
import { connectApp, dial } from '../support/socket'
import { newFolder, startHousehold } from '../support/stage'

const [INSIDE, OUTSIDE] = ['192.168.1.10', '203.0.113.1']

vi.mock('../../src/relay/addresses', () => ({
  findAddresses: async (outside) => ({ outside, inside: '192.168.1.10', own: [] }),
}))
vi.mock('../../src/relay/coturn', () => ({
  checkCoturnCanRun: async () => {},
  startCoturn: async (_, config) => ({ config, isRunning: () => true, stop: async () => {} }),
}))

test.each([
  ['a trusted proxy', TRUSTING, [OUTSIDE]],
  ['a proxy that nobody named', {}, [INSIDE, OUTSIDE]],
])(
  "behind %s, a device that may be at home gets the relay's inside address",
  async (_, proxy, far) => {
    const options = { ...proxy, dataDir: newFolder(), publicAddress: OUTSIDE }
    const { stage, owner, device } = await startHousehold(options)

    async function relaysFor(address: string) {
      const camera = await dial(stage, DEVICE_SOCKET_PATH, via(address))
      camera.send({ type: 'hello', token: device.secret })
      await camera.drain()
      signal(await connectApp(stage, owner), device)
      const [, { urls }] = (await camera.next()).iceServers
      return urls.map((url) => url.split(':')[1])
    }
    for (const near of ['192.168.1.20', OUTSIDE, `::ffff:${OUTSIDE}`, '2001:db8::20']) {
      expect(await relaysFor(near), near).toEqual([INSIDE, OUTSIDE])
    }
    expect(await relaysFor('192.168.1.20, 198.51.100.1')).toEqual(far)
  }
)
