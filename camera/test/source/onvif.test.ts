import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'
import { makeClip } from '../support/clips'
import { startMockCamera } from '../support/mock-rtsp'
import { nextFrames, openSource } from '../support/watch-channel'

const PASSWORD = 'p@ss#/%1@'
const CLOCK_ERROR_MS = -182 * 24 * 3600_000
const tag = (name, content) => `<${name}>${content}</${name}>`
const field = (xml, name) => new RegExp(`<${name}[^>]*>([^<]*)<`).exec(xml)?.[1] ?? ''

test('both streams are found on a camera whose clock is six months off', async () => {
  const host = await startOnvifCamera({ small: '256x144', large: '480x270' })
  const { channel, lines } = await openSource(`onvif://admin:${PASSWORD}@${host}`)
  await expect.poll(() => channel.video('sd').buffer.latest?.format.width).toBe(256)
  await expect.poll(() => channel.status.size).toEqual({ width: 480, height: 270 })
  expect(lines).toEqual([])
})

test('a camera with one stream has its SD made', async () => {
  const host = await startOnvifCamera({ only: '320x180' })
  const { channel, lines } = await openSource(
    `http://admin:${PASSWORD}@${host}/onvif/device_service`
  )
  await nextFrames(channel.video('sd').buffer, 1)
  expect(lines).toEqual([])
})

test.for([
  ['admin:wrong@HOST', 'wrong_password'],
  [`admin:${PASSWORD}@HOST/elsewhere`, 'wrong_path'],
  [`admin:${PASSWORD}@HOST?channel=2`, 'wrong_path'],
])('onvif://%s is the fault %s', async ([address, fault]) => {
  const host = await startOnvifCamera({ only: '320x180' })
  const { channel, lines } = await openSource(`onvif://${address.replace('HOST', host)}`)
  await expect.poll(() => channel.status.fault).toBe(fault)
  expect(lines).toHaveLength(1)
})

async function startOnvifCamera(sizes: Record<string, string>) {
  const ports = {}
  for (const [token, size] of Object.entries(sizes)) {
    ports[token] = (await startMockCamera(await makeClip({ size }), PASSWORD)).port
  }
  const answers = {
    GetServices: () =>
      tag(
        'Service',
        tag('Namespace', 'http://www.onvif.org/ver10/media/wsdl') +
          tag('XAddr', `http://${host}/onvif/media`)
      ).repeat(2),
    GetProfiles: () => Object.entries(sizes).map(profile).join(''),
    // Not the address that it is reached at, as with a camera behind a router.
    GetStreamUri: (xml) =>
      tag('MediaUri', tag('Uri', `rtsp://127.0.0.2:${ports[field(xml, 'ProfileToken')]}/live`)),
  }
  const answer = (xml: string) => {
    if (xml.includes('<GetSystemDateAndTime')) return clockReply()
    if (!isSignedIn(xml)) return tag('Fault', tag('Code', tag('Value', 'ter:NotAuthorized')))
    const action = Object.keys(answers).find((name) => xml.includes(`<${name} `))
    return tag(`${action}Response`, answers[action](xml))
  }
  const server = createServer(async (request, response) => {
    if (!request.url.startsWith('/onvif/')) return response.writeHead(404).end()
    response.end(tag('Envelope', tag('Body', answer(await text(request)))))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())
  const host = `127.0.0.1:${server.address().port}`
  return host
}

function profile([token, size]) {
  const [width, height] = size.split('x')
  const resolution = tag('Resolution', tag('Width', width) + tag('Height', height))
  const source = tag('VideoSourceConfiguration', tag('SourceToken', 'lens'))
  const encoder = tag('VideoEncoderConfiguration', tag('Encoding', 'H264') + resolution)
  return `<Profiles token="${token}">${source}${encoder}</Profiles>`
}

function clockReply() {
  const parts = new Date(Date.now() + CLOCK_ERROR_MS).toISOString().split(/\D/).map(Number)
  const tags = (names, from) => names.map((name, index) => tag(name, parts[from + index])).join('')
  const time =
    tag('Date', tags(['Year', 'Month', 'Day'], 0)) +
    tag('Time', tags(['Hour', 'Minute', 'Second'], 3))
  return tag('GetSystemDateAndTimeResponse', tag('SystemDateAndTime', tag('UTCDateTime', time)))
}

function isSignedIn(xml: string) {
  const created = field(xml, 'Created')
  const digest = createHash('sha1')
    .update(Buffer.from(field(xml, 'Nonce'), 'base64'))
    .update(created + PASSWORD)
    .digest('base64')
  const skew = Math.abs(Date.parse(created) - Date.now() - CLOCK_ERROR_MS)
  return field(xml, 'Password') === digest && skew < 60_000
}
