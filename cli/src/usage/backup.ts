import type { Command } from 'commander'
import { dataOption, expandHome } from '../options/common'
import { storageOptions } from '../options/storage'

export function defineBackup(program: Command) {
  const backup = program
    .command('backup')
    .description("write the server's database, key and clips to one file, also while it runs")
    .argument('<file>', 'the file to write; an earlier backup there is replaced', expandHome)
    .action(async (file, options) => (await import('../commands/backup')).runBackup(file, options))
  const restore = program
    .command('restore')
    .description('put a backup into a new folder, database and store')
    .argument('<file>', 'what "homecam backup" wrote', expandHome)
    .action(async (file, options) => (await import('../commands/backup')).runRestore(file, options))

  for (const command of [backup, restore]) {
    for (const each of [dataOption('server'), ...storageOptions()]) command.addOption(each)
  }
}
