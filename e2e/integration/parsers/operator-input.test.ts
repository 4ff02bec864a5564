import { writeFileSync } from 'node:fs'
import { open } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { UserError } from '@homecam/protocol'
import { buffers, damaged, holds, outcomeOf } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { field, isReplyTo, message, readFields } from '../../../cli/src/doctor/stun'
import { loadSettingsFile } from '../../../cli/src/settings-file'
import { ArchiveReader, entryOf, packArchive } from '../../../server/src/backup/archive'
import { newFolder } from '../../../server/test/support/stage'

test('a backup gives back its entries, and none once it is damaged', async () => {
  const path = join(newFolder(), 'backup.tar')
  const pack = (contents) =>
    buffer(packArchive(Readable.from(contents.map((bytes, at) => entryOf(`clips/${at}`, bytes)))))
  async function unpack(archive) {
    writeFileSync(path, archive)
    const file = await open(path)
    try {
      const reader = new ArchiveReader(file)
      const entries = await reader.entries()
      if (!(await reader.isIntact())) return undefined
      return await Promise.all(entries.map((entry) => reader.read(entry)))
    } finally {
      await file.close()
    }
  }
  const contents = fc.array(buffers(1100), { minLength: 1, maxLength: 4 })
  await holds(
    fc.asyncProperty(contents, async (sent) => {
      expect(await unpack(await pack(sent))).toEqual(sent)
    }),
    30
  )
  const whole = await pack([Buffer.alloc(700, 1), Buffer.alloc(0), Buffer.alloc(512, 2)])
  await holds(
    fc.asyncProperty(damaged(fc.constant(whole)), async (archive) => {
      fc.pre(!archive.equals(whole))
      expect(await unpack(archive)).toBeUndefined()
    })
  )
})

test("a relay's reply gives back its fields, and a damaged one does not throw", () => {
  const fields = fc.uniqueArray(fc.tuple(fc.nat(0xffff), buffers(40)), { selector: ([id]) => id })
  const write = (sent) =>
    message(
      0x103,
      sent.map(([id, bytes]) => field(id, bytes))
    )
  holds(fc.property(fields, (sent) => void expect([...readFields(write(sent))]).toEqual(sent)))
  holds(
    fc.property(damaged(fields.map(write)), (reply) => {
      expect(isReplyTo(message(0x3, []), reply)).toBe(false)
      expect(outcomeOf(() => readFields(reply)).error).toBeUndefined()
    })
  )
})

test('a password in the settings file arrives whole, or is refused by name', () => {
  const path = join(newFolder(), 'settings.env')
  const passwords = fc.stringMatching(/^[a-z\d#@/%=:$]{1,12}$/)
  const quotes = fc.constantFrom('', "'", '"')
  holds(
    fc.property(
      passwords,
      quotes,
      fc.constantFrom('', '\n', '\r\n', ' \n'),
      (typed, quote, end) => {
        writeFileSync(path, `HOMECAM_SMTP_PASSWORD=${quote}${typed}${quote}${end}`)
        process.env.HOMECAM_ENV_FILE = path
        const { error } = outcomeOf(loadSettingsFile)
        const read = process.env.HOMECAM_SMTP_PASSWORD
        delete process.env.HOMECAM_ENV_FILE
        delete process.env.HOMECAM_SMTP_PASSWORD
        // A # between spaces opens a comment.
        fc.pre(`${quote}${typed}${end[0]}` !== '# ')
        if (quote || !typed.includes('#'))
          return void expect([error, read]).toEqual([undefined, typed])
        expect(error).toBeInstanceOf(UserError)
        expect(error.message).toContain('HOMECAM_SMTP_PASSWORD')
      }
    )
  )
})
