import { Blob, File } from 'node:buffer'
import { URL } from 'node:url'
import { runInThisContext } from 'node:vm'
import * as indexedDb from 'fake-indexeddb'

/** Gives the web twins what a browser has in place of React Native's versions. */
export function installBrowserFiles() {
  const globals = {
    ...indexedDb,
    Blob,
    File,
    URL,
    navigator: {},
    structuredClone: runInThisContext('structuredClone'),
  }
  for (const [name, value] of Object.entries(globals)) {
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true })
  }
}
