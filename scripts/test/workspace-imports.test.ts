import { ESLint } from 'eslint'
import { expect, test } from 'vitest'

const eslint = new ESLint()

async function complaints(filePath: string, code: string) {
  const [result] = await eslint.lintText(code, { filePath })
  expect(result.fatalErrorCount).toBe(0)
  return result.messages
    .filter(({ ruleId }) => ruleId === 'homecam/workspace-imports')
    .map(({ message }) => message)
}

test.each([
  ['protocol/a.ts', "import '@homecam/server'", 'protocol may not import server.'],
  ['server/test/a.ts', "export * from '@homecam/camera'", 'server may not import camera.'],
  ['camera/test/a.ts', "import '../../server/src/index'", 'camera may not import server.'],
  ['camera/test/a.ts', "await import('./../../e2e/support')", 'camera may not import e2e.'],
  ['camera/test/a.ts', "type A = import('@homecam/cli').A", 'camera may not import cli.'],
  ['server/test/a.ts', "import '@/lib/platform/storage'", 'server may not import mobile.'],
  ['mobile/a.js', "require('@homecam/server/package.json')", 'mobile may not import server.'],
  ['mobile/a.ts', "import '@/../camera/src/clock'", 'mobile may not import camera.'],
  ['cli/a.ts', "import '@homecam/protocol'", 'cli may not import protocol.'],
  ['cli/a.ts', "import '../server/src'", 'Import server as @homecam/server, not by a path.'],
])('refuses %s: %s', async (file, code, message) => {
  expect(await complaints(file, code)).toEqual([message])
})

test.each([
  ['mobile/a.ts', "import '@homecam/protocol'; import '@/lib/platform/storage'; import 'react'"],
  ['cli/test/a.ts', "import '@homecam/server'; import '@homecam/camera'; import '../server/b'"],
  ['e2e/integration/a.ts', "import '../../camera/src/clock'; import '@/lib/platform/storage'"],
])('allows %s: %s', async (file, code) => {
  expect(await complaints(file, code)).toEqual([])
})
