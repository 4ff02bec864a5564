import { lockFolder } from '@homecam/camera/data-folder'
import { UserError } from '@homecam/camera/user-error'
import { backUp, restore, type StoreOptions } from '@homecam/server'
import { watchInterruption } from '../interruption'
import { createLog } from '../log'

type Options = StoreOptions & { data: string }

export async function runBackup(file: string, options: Options) {
  const saved = await interruptibly(backUp, file, options)
  console.log(`Saved the database, the key, ${describe(saved)} in ${file}.`)
  console.log('Whoever has that file can open every clip.')
  if (saved.lostClips > 0) {
    console.warn(`Left out ${count(saved.lostClips, 'clip')} with a missing or damaged file.`)
  }
}

export async function runRestore(file: string, options: Options) {
  const unlock = await lockFolder(options.data, createLog('warn'))
  const restored = await interruptibly(restore, file, options).finally(unlock)
  console.log(`Restored the database, the key, ${describe(restored)}.`)
  console.log('Start "homecam server" with the same settings.')
}

function interruptibly<Result>(
  work: (file: string, options: StoreOptions & { signal: AbortSignal }) => Promise<Result>,
  file: string,
  options: Options
) {
  const { signal } = watchInterruption()
  return work(file, { ...options, dataDir: options.data, signal }).catch((error: unknown) => {
    throw signal.aborted ? new UserError('Stopped. Nothing was changed.') : error
  })
}

function describe({ clips, pictures }: { clips: number; pictures: number }) {
  return `${count(clips, 'clip')} and ${count(pictures, 'picture')}`
}

function count(number: number, noun: string) {
  return `${number.toLocaleString('en')} ${noun}${number === 1 ? '' : 's'}`
}
