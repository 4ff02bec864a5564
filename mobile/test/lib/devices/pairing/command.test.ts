import { pairingCommand } from '@/lib/devices/pairing/command'

test('words that a shell would interpret are quoted', () => {
  expect(pairingCommand('http://[fd00::1]:8470', 'camera', "a'; b").join(' ')).toBe(
    `homecam camera --server 'http://[fd00::1]:8470' --type camera --pair 'a'\\''; b' --source SOURCE`
  )
})
