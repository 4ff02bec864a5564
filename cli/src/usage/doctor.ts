import type { Command } from 'commander'
import { expandHome } from '../options/common'
import { option } from '../options/option'

/** The settings that the doctor shares with the commands that it checks. */
const BORROWED = {
  camera: ['source', 'substream', 'server'],
  server: [
    ...['host', 'port', 'tls-cert', 'public-url'],
    ...['public-address', 'relay-port', 'relay-host', 'relay-secret-file'],
  ],
}

/** Call it once `server` and `camera` are defined. */
export function defineDoctor(program: Command) {
  const doctor = program
    .command('doctor')
    .description('check ffmpeg, a source, the server and the relay, and say what to change')
    .addOption(
      option(
        '--data <dir>',
        "a server's or camera's folder (default: both in ~/.homecam)"
      ).argParser(expandHome)
    )
    .action(async (options) => (await import('../commands/doctor')).runDoctor(options))

  for (const [name, wanted] of Object.entries(BORROWED)) {
    const { options } = program.commands.find((command) => command.name() === name)!
    for (const each of options) if (wanted.includes(each.name())) doctor.addOption(each)
  }
}
