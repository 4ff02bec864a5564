import { createHash, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { onTestFinished } from 'vitest'
import { startMockCamera } from './mock-rtsp'

export const PASSWORD = 'p@ss#/%1@'
const CLOCK_ERROR_MS = -182 * 24 * 3600_000
const tag = (name, content) => `<${name}>${content}</${name}>`
const field = (xml, name) => new RegExp(`<${name}[^>]*>([^<]*)<`).exec(xml)?.[1] ?? ''
const attribute = (xml, name) => new RegExp(` ${name}="([^"]*)"`).exec(xml)?.[1]
const fault = (code) => tag('Fault', tag('Code', tag('Value', code)))
const SERVICES = { media: 'ver10', events: 'ver10', ptz: 'ver20' }

/** Its clock is six months off, and its button is down whenever a subscription begins. */
export async function startOnvifCamera(sizes: Record<string, string>, { turns = false } = {}) {
  const ports = {}
  for (const [token, size] of Object.entries(sizes)) {
    ports[token] = (await startMockCamera({ size }, PASSWORD)).port
  }
  const subscriptions = new Map()
  const answers = {
    GetServices: () =>
      Object.entries(SERVICES)
        .map(([name, version]) =>
          tag(
            'Service',
            tag('Namespace', `http://www.onvif.org/${version}/${name}/wsdl`) +
              tag('XAddr', `http://${host}/onvif/${name}`)
          )
        )
        .join(''),
    GetProfiles: () =>
      Object.entries(sizes)
        .map((each) => profile(each, turns))
        .join(''),
    // Not the address that it is reached at, as with a camera behind a router.
    GetStreamUri: (xml) =>
      tag('MediaUri', tag('Uri', `rtsp://127.0.0.2:${ports[field(xml, 'ProfileToken')]}/live`)),
    ContinuousMove: (xml) =>
      void camera.orders.push(
        `move ${attribute(xml, 'x')} ${attribute(xml, 'y')} for ${field(xml, 'Timeout')}`
      ),
    Stop: () => void camera.orders.push('stop'),
    GotoHomePosition: () => void camera.orders.push('home'),
    CreatePullPointSubscription() {
      const path = `/onvif/subscription/${randomUUID()}`
      const initial = notification('tns1:RuleEngine/MyRuleDetector/Visitor', true, 'Initialized')
      subscriptions.set(path, { queue: [initial] })
      return (
        tag('SubscriptionReference', tag('Address', `http://127.0.0.2:${port}${path}`)) + lifetime()
      )
    },
    async PullMessages(_, path) {
      const subscription = subscriptions.get(path)
      if (subscription.queue.length === 0) await new Promise((wake) => (subscription.wake = wake))
      subscription.wake = undefined
      return lifetime() + subscription.queue.splice(0).join('')
    },
    Renew: () => (camera.renewals++, lifetime()),
    Unsubscribe: (_, path) => void subscriptions.delete(path),
  }
  const answer = async (xml: string, path: string) => {
    if (xml.includes('<GetSystemDateAndTime')) return clockReply()
    if (!isSignedIn(xml)) return fault('ter:NotAuthorized')
    const action = Object.keys(answers).find((name) => xml.includes(`<${name} `))
    if (path.includes('subscription') && !subscriptions.has(path)) return fault('ter:InvalidArgVal')
    if (path === '/onvif/ptz' && !(field(xml, 'ProfileToken') in sizes))
      return fault('ter:NoProfile')
    if (action === 'GotoHomePosition' && !camera.hasHome) return fault('ter:NoHomePosition')
    return tag(`${action}Response`, (await answers[action](xml, path)) ?? '')
  }
  const server = createServer(async (request, response) => {
    if (!request.url.startsWith('/onvif/')) return response.writeHead(404).end()
    const xml = await text(request).catch(() => '')
    response.end(tag('Envelope', tag('Body', await answer(xml, request.url))))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())
  const { port } = server.address()
  const host = `127.0.0.1:${port}`
  const camera = {
    host,
    url: `onvif://admin:${PASSWORD}@${host}`,
    orders: [],
    hasHome: true,
    subscriptions,
    renewals: 0,
    notify(...notifications: string[]) {
      for (const { queue, wake } of subscriptions.values()) {
        queue.push(...notifications)
        wake?.()
      }
    },
    /** Every subscriber has come back for more. */
    hasDeliveredAll: () =>
      [...subscriptions.values()].every(({ queue, wake }) => queue.length === 0 && wake),
    /** As after a power cut, a waiting pull is neither answered nor closed. */
    restart: () => subscriptions.clear(),
  }
  return camera
}

export function notification(topic: string, state, operation = 'Changed') {
  const item = (name, value) => `<tt:SimpleItem Name="${name}" Value="${value}"/>`
  const content = tag('tt:Source', item('Source', '000')) + tag('tt:Data', item('State', state))
  const dialect = 'http://www.onvif.org/ver10/tev/topicExpression/ConcreteSet'
  return tag(
    'wsnt:NotificationMessage',
    `<wsnt:Topic Dialect="${dialect}">${topic}</wsnt:Topic>` +
      tag(
        'wsnt:Message',
        `<tt:Message UtcTime="${clock()}" PropertyOperation="${operation}">${content}</tt:Message>`
      )
  )
}

function clock(aheadMs = 0) {
  return new Date(Date.now() + CLOCK_ERROR_MS + aheadMs).toISOString()
}

function lifetime() {
  return tag('CurrentTime', clock()) + tag('TerminationTime', clock(120_000))
}

function profile([token, size], turns) {
  const [width, height] = size.split('x')
  const resolution = tag('Resolution', tag('Width', width) + tag('Height', height))
  const source = tag('VideoSourceConfiguration', tag('SourceToken', 'lens'))
  const encoder = tag('VideoEncoderConfiguration', tag('Encoding', 'H264') + resolution)
  const ptz = turns ? tag('PTZConfiguration', tag('NodeToken', 'head')) : ''
  return `<Profiles token="${token}">${source}${encoder}${ptz}</Profiles>`
}

function clockReply() {
  const parts = clock().split(/\D/).map(Number)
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
