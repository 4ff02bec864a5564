import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { contentHash } from '../content-hash'

test('the hash follows sources, their names and the settings, and nothing else', () => {
  const root = mkdtempSync(path.join(tmpdir(), 'homecam-hash-'))
  onTestFinished(() => rmSync(root, { recursive: true }))
  const write = (file: string, text: string) => {
    mkdirSync(path.dirname(path.join(root, file)), { recursive: true })
    writeFileSync(path.join(root, file), text)
  }
  const hash = (settings?: unknown) => contentHash(root, ['app'], settings)

  write('app/lib/a.ts', 'one')
  const first = hash()
  write('app/lib/a.ts', 'one')
  for (const file of [
    'test/a.ts',
    'node_modules/b.js',
    '.expo/c',
    'expo-env.d.ts',
    'a.tsbuildinfo',
  ]) {
    write(`app/${file}`, 'ignored')
  }
  expect(hash()).toBe(first)

  const hashes = [first, hash({ variant: 'staging' })]
  write('app/lib/a.ts', 'two')
  hashes.push(hash())
  renameSync(path.join(root, 'app/lib/a.ts'), path.join(root, 'app/lib/b.ts'))
  hashes.push(hash())
  write('app/.env', 'EXPO_PUBLIC_A=1')
  hashes.push(hash())
  expect(new Set(hashes).size).toBe(5)
})
