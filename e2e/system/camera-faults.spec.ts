import type { Page } from '@playwright/test'
import { button, deviceCard, openSignedIn } from '../support/app'
import { startClockSource } from '../support/clock-source'
import { expect, test } from '../support/fixtures'
import { startCamera } from '../support/homecam'
import { rtspOutput, startMediaMtx } from '../support/mediamtx'
import { LOOPBACK, freePort } from '../support/ports'
import { readFrameTimes } from '../support/read-file-clock'
import {
  H265,
  SMALL,
  expectLastFrameMarked,
  expectTone,
  expectTrueClip,
  expectTruePicture,
  expectTrueSnapshot,
  record,
} from '../support/stream-checks'
import { EXTENT } from './support/extent'

test.use({ serviceWorkers: 'block' })

const PASSWORD = 'p@ss#/%1@'

test('three faults get three messages, and the password is in none', async ({
  page,
  rig,
  account,
}) => {
  const rtsp = await startMediaMtx(rig, { password: PASSWORD })
  const { url } = await startClockSource(rig, rtsp, SMALL)
  const faults = [
    {
      source: url.replace(PASSWORD, `${PASSWORD}2`),
      terminal: 'refused the user name or password',
      app: 'The camera refused the password',
    },
    {
      source: rtsp.readUrl('elsewhere'),
      terminal: 'has no stream at that path',
      app: 'The camera has no stream at that path',
    },
    {
      source: `rtsp://viewer:${PASSWORD}@${LOOPBACK}:${await freePort()}/clock`,
      terminal: 'nothing answers at that address',
      app: "Nothing answers at the camera's address",
    },
  ]
  const source = [url, ...faults.map((fault) => fault.source)]
  const camera = await startCamera(rig, account, {
    type: 'recorder',
    source,
    waitForPicture: false,
  })
  await openSignedIn(page, account)
  await deviceCard(page, 'Camera').click()
  await expectTruePicture(page, SMALL)

  const seen = [JSON.stringify(await account.devices())]
  for (const [index, { terminal, app }] of faults.entries()) {
    await page.getByText(`Channel ${index + 2}`).click()
    await expect(page.getByText(app)).toBeVisible()
    await expect.poll(() => camera.log).toMatch(new RegExp(`channel ${index + 2}.*${terminal}`))
    seen.push(await page.content())
  }
  seen.push(...rig.programs.map(({ log }) => log))
  expect(seen.join()).not.toMatch(/p@ss|p%40ss/)
})

test('a recording outlasts a silence and a return with sound only, and a new format plays @outage', async ({
  page,
  rig,
  account,
}) => {
  const rtsp = await startMediaMtx(rig)
  const source = await startClockSource(rig, rtsp, SMALL)
  await startCamera(rig, account, { source: source.url })
  await openSignedIn(page, account)
  await deviceCard(page, 'Camera').click()

  const clip = await record(page, rig.root, async () => {
    await expectTruePicture(page, SMALL)
    source.freeze()
    await Promise.all([
      expectFault(page, 'The camera is sending no video'),
      page.waitForTimeout(EXTENT.silenceMs),
    ])
    source.resume()
    await expectTruePicture(page, SMALL)

    await source.kill()
    const tone = ['-re', '-f', 'lavfi', '-i', 'sine=440', '-c:a', 'aac']
    const command = ['ffmpeg', '-v', 'error', ...tone, ...rtspOutput(rtsp, 'clock')]
    const soundOnly = await rig.start({ name: 'sound only', command })
    await expectFault(page, 'The source is not video')
    await soundOnly.stop()
    await source.start()
    await expectTruePicture(page, SMALL)
  })
  await expectTrueClip(clip, { ...SMALL, hasGaps: true })
  expect((await readFrameTimes(clip.file)).length).toBeGreaterThan(4 * SMALL.fps)

  await button(page, 'Unmute').click()
  await expectTone(page)
  await source.kill()
  const other = { ...SMALL, width: 624, height: 468 }
  const encoderArgs = [...H265, '-c:a', 'pcm_mulaw', '-ar', '8000']
  await startClockSource(rig, rtsp, { ...other, encoderArgs })
  await expectTruePicture(page, other)
  await expectTone(page)
  await expectTrueSnapshot(page, other, rig.root)
})

async function expectFault(page: Page, cause: string) {
  await expect(page.getByText(cause).filter({ visible: true })).toBeVisible()
  await expectLastFrameMarked(page)
  await expect(button(page, 'Stop recording')).toBeVisible()
}
