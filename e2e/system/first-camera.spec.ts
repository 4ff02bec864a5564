import { standInNmcli } from '../../cli/test/stand-in-nmcli'
import { button, deviceCard, expectMovingVideo } from '../support/app'
import { ffmpeg } from '../support/ffmpeg'
import { expect, test } from '../support/fixtures'
import { homecam } from '../support/homecam'

const WIFI_NAME = '"a;b:c\\の📲 '
const WIFI_PASSWORD = ' p@ss|word% '
const PASSWORD_FILE = '802-11-wireless-security.psk:\\040p@ss|word%\\040\n'
const NAME = '../Front <b>door</b>: 1/2'

test.use({ colorScheme: 'dark' })

test('from an empty server: sign up, pair by QR code, and watch', async ({ page, rig }) => {
  const field = (name: string) => page.getByRole('textbox', { name, exact: true })
  const server = await rig.start(
    homecam(['server', '--port', '0', '--data', rig.newFolder('server')], {})
  )
  const [url] = await server.waitForStdout(/http:\S+/)
  const [, invitation] = await server.waitForStdout(/invitation code (\S+)/)
  const sent: string[] = []
  page.on('request', (request) => sent.push(request.url(), request.postData() ?? ''))

  await page.goto(url)
  await button(page, 'Create an account').click()
  await field('E-mail').fill('home@example.com')
  await field('Password').fill('correct horse')
  await field('Invitation code').fill(invitation)
  await button(page, 'Sign up').click()

  await button(page, 'Add').click()
  await button(page, 'Camera').click()
  await field('Network name').fill(WIFI_NAME)
  await field('Wi-Fi password').fill(WIFI_PASSWORD)
  await button(page, 'Next').click()
  await expect(page.getByRole('img', { name: 'Pairing QR code' })).toBeInViewport({ ratio: 1 })

  const [screen, film] = [rig.file('screen.png'), rig.file('film.mp4')]
  await page.screenshot({ path: screen })
  await ffmpeg([
    ...['-loop', '1', '-framerate', '5', '-t', '4', '-i', screen],
    ...['-vf', 'scale=-2:720,format=yuv420p,pad=1280:720:400:0:gray,noise=alls=10:allf=t'],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '28', '-g', '5', film],
  ])
  const nmcli = standInNmcli(rig.newFolder('bin'), PASSWORD_FILE)
  const args = ['camera', '--data', rig.newFolder('camera'), '--source', film, '--join-wifi']
  await rig.start(homecam(args, { env: { PATH: nmcli.PATH } }))

  await field('Name').fill(NAME, { timeout: 100_000 })
  const [added, connected, ...others] = nmcli.calls()
  expect(added[added.indexOf('ssid') + 1]).toBe(WIFI_NAME)
  // The stand-in refuses any other password, and the profile would then be deleted.
  expect(connected).toContain('up')
  expect(others).toEqual([])
  expect(sent.join()).not.toMatch(/p(@|%40)ss/)

  await button(page, 'Save').click()
  await expect(deviceCard(page, NAME)).toContainText('Online')
  await deviceCard(page, NAME).click()
  await expectMovingVideo(page)
})
