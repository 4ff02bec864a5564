import type { Page } from '@playwright/test'

interface Saved {
  origin: string
  keys: Record<string, string>
  databases: { name: string; version: number; stores: Record<string, Entry[]> }[]
}
type Entry = [key: IDBValidKey, value: unknown]

/** The site's localStorage and IndexedDB as JSON. Playwright's own copy leaves out Blobs. */
export async function savePhone(page: Page, url: string) {
  await page.goto(`${url}/health`)
  return JSON.stringify(await page.evaluate(saveInPage))
}

/** The one change is the server's address, since its port is whichever is free. */
export async function restorePhone(page: Page, url: string, text: string) {
  const { origin } = JSON.parse(text) as Saved
  await page.goto(`${url}/health`)
  await page.evaluate(restoreInPage, text.replaceAll(origin, url))
}

// These run in the page. Their helpers are methods, since tsx would wrap a named inner function.
async function saveInPage() {
  const helpers = {
    result<Value>(request: IDBRequest<Value>) {
      return new Promise<Value>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result)
        request.onerror = () => reject(request.error)
      })
    },
    text(bytes: Uint8Array) {
      return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')
    },
    async encode(value: unknown): Promise<unknown> {
      if (value instanceof Blob)
        return { $blob: helpers.text(new Uint8Array(await value.arrayBuffer())) }
      if (value instanceof Uint8Array) return { $bytes: helpers.text(value) }
      if (Array.isArray(value)) return Promise.all(value.map(helpers.encode))
      if (value === null || typeof value !== 'object') return value
      return Object.fromEntries(await Promise.all(Object.entries(value).map(helpers.encodeField)))
    },
    async encodeField([name, value]: [string, unknown]) {
      return [name, await helpers.encode(value)]
    },
  }
  const databases = []
  for (const { name, version } of await indexedDB.databases()) {
    const database = await helpers.result(indexedDB.open(name!))
    const stores: Record<string, unknown> = {}
    for (const storeName of Array.from(database.objectStoreNames)) {
      const store = database.transaction(storeName).objectStore(storeName)
      const keys = await helpers.result(store.getAllKeys())
      const values = await helpers.result(store.getAll())
      stores[storeName] = await helpers.encode(keys.map((key, index) => [key, values[index]]))
    }
    databases.push({ name, version, stores })
  }
  return { origin: location.origin, keys: { ...localStorage }, databases }
}

async function restoreInPage(text: string) {
  const { keys, databases } = JSON.parse(text, (_name, value) => {
    const encoded: string | undefined = value?.$blob ?? value?.$bytes
    if (encoded === undefined) return value
    const bytes = Uint8Array.from(encoded, (letter) => letter.charCodeAt(0))
    return '$blob' in value ? new Blob([bytes]) : bytes
  }) as Saved
  for (const [key, value] of Object.entries(keys)) localStorage.setItem(key, value)
  for (const { name, version, stores } of databases) {
    const request = indexedDB.open(name, version)
    request.onupgradeneeded = () => {
      for (const [storeName, entries] of Object.entries(stores)) {
        const store = request.result.createObjectStore(storeName)
        for (const [key, value] of entries) store.put(value, key)
      }
    }
    await new Promise((resolve, reject) => {
      request.onsuccess = resolve
      request.onerror = () => reject(request.error)
    })
    request.result.close()
  }
}
