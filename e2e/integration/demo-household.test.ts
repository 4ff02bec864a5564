import { pino } from 'pino'
import { expect, onTestFinished, test } from 'vitest'
import { chooseDevices } from '../../cli/src/demo/device-list'
import { Household } from '../../cli/src/demo/household'
import { startServer } from '../../server/src'
import { addClip } from '../../server/test/support/clips'
import { callerOf, newFolder } from '../../server/test/support/stage'

test('a demo without --source keeps that camera for as long as it has cloud clips', async () => {
  const log = pino({ level: 'silent' })
  const stage = callerOf(await startServer({ port: 0, log }))
  onTestFinished(() => stage.server.close())
  const household = await Household.signIn(stage.server, newFolder())
  const [own] = chooseDevices({ source: 'rtsp://127.0.0.1:1/main' })
  const { secret } = (await stage.claim(await household.admit(own))).body
  await addClip(stage, { secret })
  await household.keepOnly(chooseDevices({}), log)
  expect(await household.devices()).toMatchObject([{ name: 'Camera' }])
})
