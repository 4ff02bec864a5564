import path from 'node:path'
import { fileURLToPath } from 'node:url'

const ROOT = fileURLToPath(new URL('..', import.meta.url))

const MAY_IMPORT = {
  protocol: [],
  mobile: ['protocol'],
  server: ['protocol'],
  camera: ['protocol'],
  cli: ['server', 'camera'],
}

/** An ESLint rule for who may import whom. It resolves paths, which a pattern on the text cannot. */
export const workspaceImports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      forbidden: '{{from}} may not import {{to}}.',
      byPath: 'Import {{to}} as @homecam/{{to}}, not by a path.',
    },
  },
  create(context) {
    const from = workspaceOf(context.filename)
    if (!Object.hasOwn(MAY_IMPORT, from)) return {}

    function check(node) {
      if (typeof node?.value !== 'string') return
      const byName = /^@homecam\/([^/]+)/.exec(node.value)?.[1]
      const to = byName ?? workspaceByPath(node.value, context.filename)
      if (to === undefined || to === from || to === 'node_modules') return
      const allowed = MAY_IMPORT[from].includes(to)
      if (allowed && byName) return
      context.report({ node, messageId: allowed ? 'byPath' : 'forbidden', data: { from, to } })
    }

    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration, TSImportType':
        (node) => check(node.source),
      'CallExpression[callee.name="require"]': (node) => check(node.arguments[0]),
    }
  },
}

function workspaceByPath(specifier, importer) {
  if (specifier.startsWith('@/')) return workspaceOf(path.join(ROOT, 'mobile', specifier.slice(2)))
  if (!specifier.startsWith('.')) return undefined
  return workspaceOf(path.resolve(path.dirname(importer), specifier))
}

function workspaceOf(file) {
  return path.relative(ROOT, file).split(path.sep)[0]
}
