import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { ROOT } from '../paths.ts'

/** What changes a module, or what a module finds as it loads. */
const CHANGES_MODULES = /vi\.(mock|doMock|resetModules|stubEnv|stubGlobal)\(|process\.env\.\w+ = /

/** Loading costs more than most tests do, so files share their modules unless they change them. */
export function projectsFor(name: string, files: string[], options = {}) {
  const isolated = files.filter((file) =>
    CHANGES_MODULES.test(readFileSync(path.join(ROOT, file), 'utf8'))
  )
  const shared = files.filter((file) => !isolated.includes(file))
  return [
    { name: `${name}-isolated`, include: isolated },
    {
      name: `${name}-shared`,
      include: shared,
      isolate: false,
      setupFiles: 'scripts/test/restore.ts',
    },
  ].map((test) => ({ test: { ...test, ...options } }))
}

export function testsIn(folders: string[], ending = '.test.ts') {
  return folders.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith(ending))
      .map((name) => `${folder}/${name}`)
  )
}
