import type { Command } from 'commander'
import { dataOption, logLevelOption } from '../options/common'
import { httpsOptions } from '../options/https'
import { option } from '../options/option'
import {
  alertOptions,
  allowOriginOption,
  cloudQuotaOption,
  mailOptions,
  portOption,
  relayOptions,
  webRootOption,
} from '../options/server'
import { replaceLostKeyOption, storageOptions } from '../options/storage'

export function defineServer(program: Command) {
  const server = program
    .command('server')
    .description('run the server alone')
    .addOption(portOption())
    .addOption(
      option('--host <address>', 'where to listen; 0.0.0.0 for every network').default('127.0.0.1')
    )
    .addOption(dataOption('server'))
    .addOption(cloudQuotaOption())
    .addOption(replaceLostKeyOption())
    .addOption(option('--open-sign-up', 'let anyone sign up, without an invitation code'))
    .addOption(webRootOption())
    .addOption(allowOriginOption())
    .addOption(logLevelOption().default('info'))
    .action(async (options) => (await import('../commands/server')).runServer(options))
  const groups = [httpsOptions(), relayOptions(), storageOptions(), mailOptions(), alertOptions()]
  for (const each of groups.flat()) server.addOption(each)

  const invite = program
    .command('invite')
    .description('print a new one-time invitation code for signing up')
    .addOption(dataOption('server'))
    .action(async (options) => (await import('../commands/invite')).runInvite(options))
  for (const each of storageOptions()) invite.addOption(each)
}
