import { Captures } from '@/lib/captures/captures'
import { TRANSFER_LIMITS } from '@/lib/captures/environment'
import { JobStore } from '@/lib/captures/job'
import { mediaFileName, posterName, type LocalMedia } from '@/lib/gallery/media'
import { FakeLine } from './fake-line'
import { MemoryFiles } from './memory-files'

export const DEVICE = { id: 'porch', name: 'Porch', channels: [{}] }

let idCount = 0

/** The app's real transfers, on storage that outlives each run of the app. */
export class Phone {
  readonly files = new MemoryFiles()
  readonly line = new FakeLine()
  readonly library = new Map<string, LocalMedia>()
  readonly stored = new Map<string, string>()
  readonly notices: string[] = []
  mobileData = false
  inBackground = false
  app: Captures
  state = { recordings: {}, transfers: {} }
  private runs: { alive: boolean }[] = []

  constructor(private limits = {}) {
    this.launch()
  }

  get items() {
    return [...this.library.values()]
  }

  get isIdle() {
    return this.stored.size === 0
  }

  /** Another run of the app, or another tab beside the first. */
  launch() {
    const run = { alive: true }
    this.runs.push(run)
    const mortal = <Target extends object>(target: Target) => dieWith(run, target)
    const { files, library, stored, line } = this
    const heard = (emitter) => ({ on: (listener) => emitter.on((v) => run.alive && listener(v)) })
    this.app = new Captures({
      files: mortal({
        open: async (name) => mortal(await files.open(name)),
        remove: (name) => files.remove(name),
        freeBytes: () => files.freeBytes(),
      }),
      library: mortal({
        addMedia: (item) => void library.set(item.id, { ...item, fileName: mediaFileName(item) }),
        dateMedia: (id, createdAt) => {
          const item = Object.assign(library.get(id), { createdAt })
          item.fileName = mediaFileName(item)
        },
        updateMedia: (id, changes) =>
          void (library.has(id) && Object.assign(library.get(id), changes)),
        removeMedia: async (id) => {
          for (const name of [library.get(id)?.fileName, posterName(id)]) await files.remove(name)
          library.delete(id)
        },
        findMedia: (id) => library.get(id),
      }),
      jobs: new JobStore({
        getAllKeys: () => [...stored.keys()],
        getString: (key) => (run.alive ? stored.get(key) : undefined),
        set: (key, value) => void (run.alive && stored.set(key, value)),
        remove: (key) => void (run.alive && stored.delete(key)),
      }),
      fileLine: () => ({
        get isOpen() {
          return line.isOpen
        },
        opened: heard(line.opened),
        messages: heard(line.messages),
        send: (text) => run.alive && line.send(text),
        hold: () => line.hold(),
      }),
      onMobileData: () => this.mobileData,
      inBackground: () => this.inBackground,
      notify: (notice) => run.alive && this.notices.push(notice),
      newId: () => `00000000-0000-0000-0000-${String(++idCount).padStart(12, '0')}`,
      now: () => Date.now(),
      limits: { ...TRANSFER_LIMITS, ...this.limits },
    })
    this.app.changes.on((state) => run.alive && (this.state = state))
    void this.app.setOwner('owner')
  }

  kill() {
    for (const run of this.runs) run.alive = false
    this.line.drop()
  }
}

/** After a kill, nothing that the run does has any effect. */
function dieWith<Target extends object>(run: { alive: boolean }, target: Target) {
  const methods = Object.entries(target).map(([name, method]) => [
    name,
    (...args: unknown[]) => (run.alive ? method(...args) : new Promise(() => {})),
  ])
  return Object.fromEntries(methods) as Target
}
