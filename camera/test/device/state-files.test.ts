import { writeFile } from 'node:fs/promises'
import { UserError } from '@homecam/protocol'
import { damaged, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { readJsonFile } from '../../src/disk/data-folder'
import { scratchFile } from '../support/clips'

const schema = z.object({ name: z.string(), count: z.int() })

test('a damaged state file gives a value of the right shape, or a line that names the file', () => {
  const path = scratchFile('state.json')
  const files = fc
    .record({ name: fc.string({ unit: 'grapheme' }), count: fc.integer() })
    .map((value) => Buffer.from(JSON.stringify(value, null, 2).replaceAll('\n', '\r\n')))
  return holds(
    fc.asyncProperty(damaged(files), async (bytes) => {
      await writeFile(path, bytes)
      const result = await readJsonFile(path, schema).catch((error) => error)
      if (result instanceof UserError) expect(result.message).toContain(`${path} is damaged`)
      else expect(result).toEqual(schema.parse(JSON.parse(String(bytes))))
    }),
    50
  )
})
