import { Command } from 'commander'
import manifest from '../package.json' with { type: 'json' }
import { readSwitchVariables } from './options/option'
import { refuseMisplacedAddresses, withoutTypedValues } from './usage-errors'
import { defineBackup } from './usage/backup'
import { defineCamera } from './usage/camera'
import { defineDemo } from './usage/demo'
import { defineDoctor } from './usage/doctor'
import { defineServer } from './usage/server'

/** Each command is loaded when it runs, so that a camera's memory holds nothing of the server. */
export function createProgram() {
  const program = new Command('homecam')
    .description('A home camera and doorbell manager that a household runs itself')
    .version(manifest.version)
    .configureOutput({ outputError: (text, write) => write(withoutTypedValues(text)) })
    .hook('preAction', (_, command) => readSwitchVariables(command))
    .hook('preAction', (_, command) => refuseMisplacedAddresses(command))

  for (const define of [defineDemo, defineServer, defineCamera, defineDoctor, defineBackup]) {
    define(program)
  }
  return program
}
