import { parseMessage } from '@homecam/protocol'
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core'
import { hashKey, type Query, type QueryKey } from '@tanstack/react-query'
import { z } from 'zod'
import { cache } from '@/lib/platform/storage'
import { queryClient } from './query-client'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?(query: Query): Promise<void> }
  }
}

interface Options<Data, Stored> {
  /** The part of a query's data that is stored. */
  select?(data: Data): Stored
  /** An entry is dropped if the whole cache would be larger with it. */
  maxCharacters?: number
}

const PREFIX = 'query'

/** A query with this `meta` is stored, in an entry of its own, whenever its data changes. */
export function offlineCache<Stored, Data = Stored>(
  schema: z.ZodType<Stored>,
  { select, maxCharacters }: Options<Data, Stored> = {}
) {
  const entrySchema = z.object({ data: schema })
  const toEntry = (data: unknown) => entryOf(select ? select(data as Data) : data)
  const { persistQuery } = experimental_createQueryPersister({
    prefix: PREFIX,
    serialize: ({ state }) => toEntry(state.data),
    storage: {
      getItem: (key) => cache.getString(key),
      removeItem: (key) => void cache.remove(key),
      setItem(key, entry) {
        // The persister writes a moment late, and a sign-out may have come between.
        const held = queryClient.getQueryCache().get(key.slice(PREFIX.length + 1))?.state.data
        if (held && toEntry(held) === entry) write(key, entry, maxCharacters)
      },
    },
  })
  return {
    meta: { persist: persistQuery },
    /** The persister's own reading is asynchronous, and so too late for the first render. */
    read: (queryKey: QueryKey) =>
      parseMessage(entrySchema, cache.getString(keyOf(queryKey)) ?? '').data?.data,
    remove(queryKey: QueryKey) {
      queryClient.removeQueries({ queryKey })
      cache.remove(keyOf(queryKey))
    },
  }
}

export function forgetServerData() {
  cache.clearAll()
  queryClient.clear()
}

/** Up to 0.2.0, the lists and each thumbnail had a key and a form of their own. */
export function migrateOfflineCache() {
  const listSchema = z.object({ items: z.array(z.unknown()) })
  const listAt = (key: string) => parseMessage(listSchema, take(key)).data?.items
  const thumbnailKeys = cache.getAllKeys().filter((key) => key.startsWith('thumbnail.'))
  // All are taken out before any is written, so that the lists fit into a full store.
  const entries: [QueryKey, unknown][] = [
    [['devices'], listAt('devices')],
    [['alerts', 'list', {}], listAt('alerts')],
    ...thumbnailKeys.map((key): [QueryKey, unknown] => [key.split('.'), take(key)]),
  ]
  for (const [queryKey, data] of entries) if (data) write(keyOf(queryKey), entryOf(data))
}

migrateOfflineCache()

// As a query's `persister` option, it would store what is fetched and miss what the socket says.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return
  const query = event.query as Query
  void query.meta?.persist?.(query)
})

function write(key: string, entry: string, maxCharacters?: number) {
  if (cache.getString(key) === entry) return
  try {
    if (maxCharacters && charactersBeside(key) + entry.length > maxCharacters) cache.remove(key)
    else cache.set(key, entry)
  } catch (error) {
    // A full store costs only the copy for offline.
    console.warn(error)
  }
}

function charactersBeside(ownKey: string) {
  return cache
    .getAllKeys()
    .filter((key) => key !== ownKey)
    .reduce((sum, key) => sum + (cache.getString(key)?.length ?? 0), 0)
}

function take(key: string) {
  const text = cache.getString(key) ?? ''
  cache.remove(key)
  return text
}

function keyOf(queryKey: QueryKey) {
  return `${PREFIX}-${hashKey(queryKey)}`
}

/** Without the query's times and counters, so that the same data is not written twice. */
function entryOf(data: unknown) {
  return JSON.stringify({ data })
}
