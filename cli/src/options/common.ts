import { homedir } from 'node:os'
import { join } from 'node:path'
import { option } from './option'

export function dataOption(folder: string) {
  return option('--data <dir>', 'the folder for all that is kept')
    .argParser(expandHome)
    .default(defaultDataDir(folder), `~/.homecam/${folder}`)
}

export function defaultDataDir(folder: string) {
  return join(homedir(), '.homecam', folder)
}

export function logLevelOption() {
  return option('--log-level <level>', 'how much to log').choices([
    'error',
    'warn',
    'info',
    'debug',
  ])
}

export function expandHome(dir: string) {
  return dir.replace(/^~(?=$|[/\\])/, () => homedir())
}
