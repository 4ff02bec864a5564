import { UserError } from '@homecam/camera/user-error'
import { garbled, holds, outcomeOf, typists } from '@test/properties'
import { InvalidArgumentError } from 'commander'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { cardSizeOption } from '../src/options/camera'
import {
  alertOptions,
  allowOriginOption,
  cloudQuotaOption,
  portOption,
  relayOptions,
} from '../src/options/server'

const OPTIONS = [
  ...[portOption(), cardSizeOption(), cloudQuotaOption(), allowOriginOption()],
  ...[...relayOptions(), ...alertOptions()].filter(({ parseArg }) => parseArg),
]
const parse = (flag: string, text: string) =>
  OPTIONS.find(({ long }) => long === flag).parseArg(text)

test('ports and sizes mean the same in any case and spacing', () => {
  const tenths = fc.integer({ min: 100, max: 99_999 })
  const units = fc.constantFrom(['MB', 1e5], ['G', 1e8], [' GB', 1e8], [' TB', 1e11])
  holds(
    fc.property(fc.nat(65_535), tenths, units, typists, (port, amount, [unit, bytes], type) => {
      expect(parse('--port', type(`${port}`))).toBe(port)
      expect(() => parse('--port', `${port + 65_536}`)).toThrow('0 to 65535')
      expect(parse('--card-size', type(`${amount / 10}${unit}`)) / bytes).toBeCloseTo(amount)
      expect(parse('--cloud-quota', type(`${amount / 10} GB`))).toBe(amount / 10)
    })
  )
})

test('hosts and sites mean the same in any case and spacing', () => {
  const names = fc.stringMatching(/^[a-w][a-z\d]{0,9}\.example\.com$/)
  holds(
    fc.property(names, typists, (name, type) => {
      const site = `https://${name}`
      expect(parse('--public-address', type(name))).toBe(name)
      expect(parse('--relay-host', type(`${site}:8470/app`))).toBe(name)
      expect(parse('--allow-origin', type(`${site}/`).trimStart())).toEqual([site])
      expect(parse('--public-url', type(site).replace(/[\u00a0\ufeff]/g, ''))).toBe(site)
    })
  )
})

test('a garbled value gives a plain number or address, or a message', () => {
  const values = garbled('8470', '1.5GB', '1,000 MB', 'home.example.com', 'https://example.com:81')
  holds(
    fc.property(values, (text) => {
      for (const { long } of OPTIONS) {
        const { value, error } = outcomeOf(() => parse(long, text))
        if (error) expect([InvalidArgumentError, UserError]).toContain(error.constructor)
        else expect(String(value)).toMatch(/^(\d[\d.]*|[a-z\d.-]+|https?:\/\/[!-~]+)$/)
      }
    })
  )
})
