import { readdirSync } from 'node:fs'
import path from 'node:path'

const ROOT = path.join(import.meta.dirname, '..')

const MAY_IMPORT = {
  protocol: [],
  mobile: ['protocol'],
  server: ['protocol'],
  camera: ['protocol'],
  cli: ['server', 'camera'],
}

const SOURCES = ['mobile/lib', 'mobile/components', 'camera/src', 'server/src']

/** Each folder's entries, lowest first. What a list leaves out comes last, in the alphabet's order. */
const LAYERS = {
  'mobile/lib': 'platform base devices live gallery captures alerts playback account start-app.ts',
  'mobile/lib/base': 'i18n sentry api',
  'mobile/lib/devices': 'settings pairing',
  'mobile/lib/live': 'types.ts link loudspeaker.ts session live-view.ts screen talk',
  'mobile/components': 'ui brand devices gallery auth ptz live playback ring',
  'camera/src': `clock.ts address.ts user-error.ts disk api device ptz media rtp stand-in source talk
    live capture card events cloud detection pairing probe uplink core index.ts`,
  'camera/src/source': 'rtsp onvif',
  'camera/src/stand-in': 'draw actors places',
  'server/src': `limits.ts base database clocks.ts storage mail relay context.ts push accounts devices
    clips alerts rings reports removal upkeep installation backup http sockets server.ts index.ts`,
}

/** Who may not import whom, for ESLint's `import-x/no-restricted-paths`. */
export const importZones = [
  ...Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
    target,
    from: [...Object.keys(MAY_IMPORT), 'e2e', 'scripts'].filter(
      (name) => name !== target && !allowed.includes(name)
    ),
    message: `${target} may import ${allowed.join(' and ') || 'no workspace'}.`,
  })),
  {
    target: 'mobile/lib',
    from: ['mobile/app', 'mobile/components'],
    message: 'The screens lie above lib.',
  },
  ...SOURCES.flatMap(zonesIn),
]

/**
 * Orders a folder's entries, at every depth, so that none imports a later one. Below a source's top,
 * a file has a place only if it is listed or is the index, which comes last.
 */
function zonesIn(folder) {
  const entries = readdirSync(path.join(ROOT, folder), { withFileTypes: true })
  const folders = entries.filter((entry) => entry.isDirectory()).map(({ name }) => name)
  const files = entries
    .filter((entry) => entry.isFile() && (SOURCES.includes(folder) || entry.name === 'index.ts'))
    .map(({ name }) => name)
  const order = [...new Set([...(LAYERS[folder]?.split(/\s+/) ?? []), ...folders, ...files])]
  return [
    ...order.slice(0, -1).map((name, index) => ({
      target: `${folder}/${name}`,
      from: order.slice(index + 1).map((later) => `${folder}/${later}`),
      message: `It lies above ${name} in scripts/import-zones.js.`,
    })),
    ...folders.flatMap((name) => zonesIn(`${folder}/${name}`)),
  ]
}
