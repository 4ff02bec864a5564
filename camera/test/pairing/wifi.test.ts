import { readFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { garbled, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { joinWifi } from '../../src/pairing/wifi'
import { scratchFile } from '../support/clips'

const execFile = vi.hoisted(() => vi.fn())
vi.mock('node:child_process', async (actual) => ({ ...(await actual()), execFile }))

/** As nmcli reads a line of its passwd-file. */
function secretIn(file: string) {
  const [, secret] = /^[^:]+:[ \t]*([^\r\n]*?)[ \t]*\n$/.exec(readFileSync(file, 'utf8'))
  return secret.replace(/\\(\d{3}|[^])/g, (_, code) => String.fromCharCode(parseInt(code, 8)))
}

test('any password reaches nmcli whole, and whatever it prints becomes one line', () => {
  const dir = dirname(scratchFile('unused'))
  const passwords = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'a1:\\ \t\r\né📲'), minLength: 1 }),
    fc.string({ unit: 'binary', minLength: 1 })
  )
  const outputs = garbled('Warning: slow\nError: no such device\n', '')
  return holds(
    fc.asyncProperty(passwords, garbled('Home'), outputs, async (password, name, stderr) => {
      let received
      execFile.mockImplementation((_, args, __, done) => {
        if (args[0] !== '--wait') return done(null)
        received = secretIn(args.at(-1))
        done(Object.assign(new Error('It failed'), { code: 1, stderr }))
      })
      await expect(joinWifi({ name, password }, dir, new AbortController().signal)).rejects.toThrow(
        /^Could not join the Wi-Fi network [^\n]+$/
      )
      expect(received).toBe(password)
    }),
    40
  )
})
