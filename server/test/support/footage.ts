import { expect } from 'vitest'
import { download, makeClip, upload } from './clips'
import { JPEG, newFolder, startHousehold, WITH_PICTURE } from './stage'

/** A household in a folder, with a clip, an alert with its picture, and the device's picture. */
export async function startWithFootage(options = {}, clipBytes = 100) {
  const dataDir = newFolder()
  const { stage, owner, device } = await startHousehold({ dataDir, ...options })
  const clip = await makeClip(stage.timeIn(-5000), { bytes: clipBytes })
  const { clipId } = (await upload(stage, device, clip)).body
  const { alertId } = (await stage.event(device, WITH_PICTURE)).body
  await stage.call('PUT', '/device/thumbnail', { token: device.secret, body: JPEG })

  /** Through the sign-in and the device's secret that were given out at first. */
  async function expectFootageOn(other) {
    const { key, body } = await download(other, owner, clipId)
    expect([key, clip.body.equals(body)]).toEqual([clip.key, true])
    for (const path of [`/alerts/${alertId}/thumbnail`, `/devices/${device.id}/thumbnail`]) {
      expect((await other.as(owner, 'GET', path)).body).toEqual(JPEG)
    }
    expect((await other.heartbeat(device)).status).toBe(204)
  }
  return { dataDir, stage, owner, device, clipId, alertId, expectFootageOn }
}
