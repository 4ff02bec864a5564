import { mkdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test, vi } from 'vitest'
import { listenForButton, pressButton } from '../../src/events/button-socket'
import { newFolder } from '../device/support'

test.each([1, 200])('the button works in a folder with a name of %i letters', async (length) => {
  const dir = join(newFolder(), 'd'.repeat(length))
  await expect(pressButton(dir)).rejects.toThrow('No paired device is running')
  mkdirSync(dir)
  const press = vi.fn()
  for (const outcome of ['rang', 'no doorbell', 'not kept']) press.mockResolvedValueOnce(outcome)
  const close = await listenForButton(dir, press)
  for (const name of ['button', 'button/socket']) {
    expect(statSync(join(dir, name)).mode & 0o077).toBe(0)
  }
  await pressButton(dir)
  await expect(pressButton(dir)).rejects.toThrow('is no doorbell')
  await expect(pressButton(dir)).rejects.toThrow('could not keep the ring')
  await close()
  await expect(pressButton(dir)).rejects.toThrow('No paired device is running')
  expect(press).toHaveBeenCalledTimes(3)
})
