import { expect, onTestFinished, test, vi } from 'vitest'
import { run, together } from '../commands'

test('a command ends though a process that it left holds its output', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {})
  onTestFinished(() => {
    process.kill(Number(log.mock.calls[0][1]))
    log.mockRestore()
  })
  expect(await run(['sh', '-c', 'sleep 600 & echo $!; exit 3'], { label: 'leaky' })).toBe(3)
})

test('a failure is told only once the other commands have ended', async () => {
  const ended = vi.fn()
  const jobs = [Promise.reject(new Error('the first')), run(['true']).then(ended)]
  await expect(together(jobs)).rejects.toThrow('the first')
  expect(ended).toHaveBeenCalledWith(0)
})
