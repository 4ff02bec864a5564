import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { ServerLine, serverToDeviceSchema, SOCKET_UNAUTHORIZED } from '../src'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

class FakeSocket extends EventTarget {
  sent = []
  isClosed = false
  send = (text: string) => this.sent.push(JSON.parse(text))
  close = () => (this.isClosed = true)
  fire = (type: string, fields = {}) => this.dispatchEvent(Object.assign(new Event(type), fields))
  say = (type: string) => this.fire('message', { data: JSON.stringify({ type }) })

  accept() {
    this.fire('open')
    this.say('ready')
  }
}

function openLine() {
  const sockets: FakeSocket[] = []
  const dial = () => sockets[sockets.push(new FakeSocket()) - 1]
  const line = new ServerLine({ schema: serverToDeviceSchema, dial, token: () => 'secret' })
  line.open()
  return { line, sockets, stillOpen: () => sockets.filter(({ isClosed }) => !isClosed) }
}

it('sends its token first, and nothing else until the server is ready', () => {
  const { line, sockets } = openLine()
  expect(line.send({ type: 'early' })).toBe(false)
  sockets[0].accept()
  expect(line.send({ type: 'later' })).toBe(true)
  expect(sockets[0].sent).toEqual([{ type: 'hello', token: 'secret' }, { type: 'later' }])
})

it('keeps a few dials going through an outage, and keeps the first that gets through', () => {
  const { line, stillOpen } = openLine()
  vi.advanceTimersByTime(20_000)
  expect(line.state).toBe('down')
  expect(stillOpen().length).toBeLessThan(13)
  const winner = stillOpen().at(-1)
  winner.accept()
  expect(line.state).toBe('ready')
  expect(stillOpen()).toEqual([winner])
})

it('replaces a socket that does not answer a check, and keeps one that does', () => {
  const { line, sockets } = openLine()
  sockets[0].accept()
  line.check()
  sockets[0].say('pong')
  vi.advanceTimersByTime(5000)
  expect(sockets).toHaveLength(1)
  line.check()
  vi.advanceTimersByTime(2000)
  expect(sockets[0].isClosed).toBe(true)
  expect(line.state).toBe('connecting')
})

it('reports a refused token, and dials no more once closed', () => {
  const { line, sockets, stillOpen } = openLine()
  const refused = vi.fn()
  line.unauthorized.on(refused)
  sockets[0].fire('close', { code: SOCKET_UNAUTHORIZED })
  expect(refused).toHaveBeenCalledOnce()
  line.close()
  vi.advanceTimersByTime(60_000)
  expect(stillOpen()).toEqual([])
})

it.each([
  ['the rival', 1, 'ready', ['connecting', 'ready']],
  ['the doubted socket', 0, 'pong', []],
])('dials a rival during a check, and keeps %s if it answers first', (_, winner, word, changes) => {
  const { line, sockets, stillOpen } = openLine()
  sockets[0].accept()
  const states = []
  line.changes.on((state) => states.push(state))
  line.check()
  vi.advanceTimersByTime(500)
  expect(stillOpen()).toHaveLength(2)
  sockets[winner].say(word)
  vi.advanceTimersByTime(10_000)
  expect(stillOpen()).toEqual([sockets[winner]])
  expect(states).toEqual(changes)
})
