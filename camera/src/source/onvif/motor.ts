import { Unsupported, type Motor } from '../../ptz/motor'
import { REFUSAL, type Client, type OnvifCamera } from './camera'

/** The camera stops by itself even if this program dies. Many take only whole seconds. */
const MOVE_TIMEOUT_MS = 1000

export function onvifMotor(current: () => OnvifCamera | undefined): Motor {
  async function order(send: (client: Client, profileToken: string) => Promise<unknown>) {
    const camera = current()
    if (!camera) throw new Error('The camera has not answered')
    const { client, ptzProfile } = camera
    if (ptzProfile === undefined) throw new Unsupported('cannot_turn')
    await send(client, ptzProfile).catch((error: Error) => {
      // The login is dated by the camera's clock, which may have been set since.
      client.getSystemDateAndTime().catch(() => {})
      throw error
    })
  }

  return {
    move: (velocity) =>
      order((client, profileToken) =>
        client.continuousMove({
          ...velocity,
          profileToken,
          onlySendPanTilt: true,
          timeout: MOVE_TIMEOUT_MS,
        })
      ),
    stop: () => order((client, profileToken) => client.stop({ profileToken, panTilt: true })),
    goHome: () =>
      order((client, profileToken) =>
        client.gotoHomePosition({ profileToken }).catch((error: Error) => {
          const declined = error.message.includes('SOAP Fault') && !REFUSAL.test(error.message)
          throw declined ? new Unsupported('no_home') : error
        })
      ),
  }
}
