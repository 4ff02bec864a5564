import { createHash } from 'node:crypto'
import { readFileSync, readdirSync, statSync } from 'node:fs'
import path from 'node:path'

const NOT_BUILT_FROM =
  /^(node_modules|test|__mocks__|dist|ios|android|\.(?!env).*|.*\.(d\.ts|tsbuildinfo))$/

/** A hash of the settings, and of the names and contents of the source files at these paths. */
export function contentHash(root: string, paths: string[], settings: unknown = null) {
  const hash = createHash('sha256').update(JSON.stringify(settings))
  for (const file of paths.flatMap((start) => sourceFiles(root, start))) {
    const content = readFileSync(path.join(root, file))
    hash.update(`\0${file}\0${content.length}\0`).update(content)
  }
  return hash.digest('hex')
}

function sourceFiles(root: string, start: string): string[] {
  if (!statSync(path.join(root, start)).isDirectory()) return [start]
  return readdirSync(path.join(root, start))
    .filter((name) => !NOT_BUILT_FROM.test(name))
    .sort()
    .flatMap((name) => sourceFiles(root, path.join(start, name)))
}
