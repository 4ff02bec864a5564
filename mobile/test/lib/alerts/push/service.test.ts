import { Emitter, pushTokenSchema } from '@homecam/protocol'
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications'
import { LocalPush } from '@/lib/alerts/push/local-push'
import { SocketPush } from '@/lib/alerts/push/service'
import { alertPush, ringPush } from '@/test/support/pushes'

function local() {
  const service = new LocalPush()
  return {
    service,
    deliver: (push) => service.received.emit(push),
    open: (push) => service.opened.emit(push),
  }
}

function onSocket() {
  const messages = new Emitter()
  return {
    service: new SocketPush(messages),
    deliver: (push) => messages.emit(push),
    open: (data) =>
      addNotificationResponseReceivedListener.mock.lastCall[0]({
        notification: { request: { content: { data } } },
      }),
  }
}

const settled = () => new Promise(setImmediate)

test.each([
  ['local', local],
  ['socket', onSocket],
])('the %s service keeps its token, and tells of pushes and opens', async (_, make) => {
  const { service, deliver, open } = make()
  const { token } = pushTokenSchema.parse({ token: await service.register(), platform: 'ios' })
  expect(await make().service.register()).toBe(token)

  const [received, opened] = [jest.fn(), jest.fn()]
  const unsubscribe = service.onReceive(received)
  service.onOpen(opened)
  deliver(alertPush())
  deliver(ringPush())
  open(ringPush())
  unsubscribe()
  deliver(alertPush())
  expect(received.mock.calls).toEqual([[alertPush()], [ringPush()]])
  expect(opened.mock.calls).toEqual([[ringPush()]])
})

test('with permission, an alert and each press raise one notification', async () => {
  const { deliver } = onSocket()
  deliver(alertPush())
  await settled()
  expect(scheduleNotificationAsync).not.toHaveBeenCalled()

  getPermissionsAsync.mockResolvedValue({ granted: true })
  for (const push of [ringPush(), alertPush('doorbell_ring'), ringPush(), alertPush()])
    deliver(push)
  deliver(ringPush(undefined, 1))
  await settled()
  expect(scheduleNotificationAsync.mock.calls.flat()).toMatchObject([
    { content: { title: 'Porch', data: ringPush() }, trigger: { channelId: 'rings' } },
    { content: { body: 'Motion detected' }, trigger: { channelId: 'alerts' } },
    { content: { data: ringPush(undefined, 1) } },
  ])
  const importance = AndroidImportance.MAX
  expect(setNotificationChannelAsync).toHaveBeenCalledWith('rings', {
    name: 'Doorbell',
    importance,
  })
})
