import { readFileSync, writeFileSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** An `nmcli` that records its calls, and connects only when its password file is as expected. */
export function standInNmcli(dir: string, expectedPasswordFile: string) {
  const record = join(dir, 'calls')
  const script = `#!${process.execPath}
    const fs = require('node:fs')
    const args = process.argv.slice(2)
    fs.appendFileSync(${JSON.stringify(record)}, JSON.stringify(args) + '\\n')
    if (args.includes('up')) {
      const file = args[args.indexOf('passwd-file') + 1]
      const isPrivate = (fs.statSync(file).mode & 0o077) === 0
      const isRight = fs.readFileSync(file, 'utf8') === ${JSON.stringify(expectedPasswordFile)}
      process.exit(isPrivate && isRight ? 0 : 4)
    }`
  writeFileSync(join(dir, 'nmcli'), script, { mode: 0o755 })
  writeFileSync(record, '')
  return {
    PATH: dir + delimiter + process.env.PATH,
    calls: (): string[][] =>
      readFileSync(record, 'utf8')
        .split('\n')
        .filter(Boolean)
        .map((line) => JSON.parse(line)),
  }
}
