import { ESLint } from 'eslint'
import { expect, test } from 'vitest'

const eslint = new ESLint()

async function complaints(filePath: string, code: string) {
  const [result] = await eslint.lintText(code, { filePath })
  expect(result.fatalErrorCount).toBe(0)
  return result.messages
    .filter(({ ruleId }) => ruleId.startsWith('import-x/'))
    .map(({ message }) => message)
    .join('\n')
}

// The files in the source are JavaScript, which ESLint reads without a TypeScript project.
test.each([
  ['protocol/a.ts', "import '@homecam/server'", 'protocol may import no workspace.'],
  ['server/test/a.ts', "export * from '@homecam/camera'", 'server may import protocol.'],
  ['camera/test/a.ts', "import '../../server/src/index'", 'camera may import protocol.'],
  ['camera/test/a.ts', "await import('./../../e2e/support/rig')", 'camera may import protocol.'],
  ['camera/test/a.ts', "import type { A } from '@homecam/server'", 'camera may import protocol.'],
  ['server/test/a.ts', "import '@/lib/platform/storage'", 'server may import protocol.'],
  ['mobile/a.js', "require('@homecam/server')", 'mobile may import protocol.'],
  ['mobile/a.ts', "import '@/../camera/src/clock'", 'mobile may import protocol.'],
  ['cli/a.ts', "import '@homecam/protocol'", 'cli may import server and camera.'],
  ['cli/a.ts', "import '../server/src'", 'Relative import from another package'],
  ['mobile/lib/gallery/a.js', "import '@/lib/captures'", 'It lies above gallery'],
  ['mobile/lib/base/i18n/a.js', "import '../api/client'", 'It lies above i18n'],
  ['mobile/lib/live/talk/a.js', "import '@/lib/live'", 'It lies above talk'],
  ['mobile/lib/live/link/a.js', "import '../live-view'", 'It lies above link'],
  ['mobile/lib/base/a.js', "import '@/components/live/cover'", 'The screens lie above lib.'],
  ['camera/src/media/a.js', "import '../source'", 'It lies above media'],
  ['server/src/clips/a.js', "import '../server'", 'It lies above clips'],
])('refuses %s: %s', async (file, code, message) => {
  expect(await complaints(file, code)).toContain(message)
})

test.each([
  ['mobile/a.ts', "import '@homecam/protocol'; import '@/lib/platform/storage'; import 'react'"],
  ['cli/test/a.ts', "import '@homecam/server'; import '@homecam/camera'; import '../src/main'"],
  ['e2e/integration/a.ts', "import '../../camera/src/clock'; import '@/lib/platform/storage'"],
  ['camera/src/source/a.js', "import '../clock'; import '../media/channel'"],
])('allows %s: %s', async (file, code) => {
  expect(await complaints(file, code)).toBe('')
})
