import type { Command } from 'commander'
import {
  cardOption,
  cardSizeOption,
  confirmCardSizeOption,
  modelsOption,
  parseIpAddress,
  speakerOption,
} from '../options/camera'
import { dataOption, logLevelOption } from '../options/common'
import { listOption, option } from '../options/option'

export function defineCamera(program: Command) {
  const camera = program
    .command('camera')
    .description('run one device')
    .addOption(option('--server <url>', "the server's address, remembered once paired"))
    .addOption(listOption('--source <source>', 'a camera or file; repeat for a recorder'))
    .addOption(listOption('--substream <source>', "each source's smaller stream, for SD"))
    .addOption(
      option('--type <type>', 'camera, ptz_camera, doorbell or recorder').default('camera')
    )
    .addOption(speakerOption().default('auto'))
    .addOption(modelsOption())
    .addOption(dataOption('camera'))
    .addOption(cardOption())
    .addOption(cardSizeOption())
    .addOption(confirmCardSizeOption())
    .addOption(option('--pair <token>', 'pair with this token, in place of a QR code'))
    .addOption(option('--join-wifi', "join the QR code's Wi-Fi network, through NetworkManager"))
    .addOption(
      option('--bind-address <ip>', 'send video only from this address').argParser(parseIpAddress)
    )
    .addOption(logLevelOption().default('info'))
    .action(async (options) => (await import('../commands/camera')).runCamera(options))

  camera
    .command('ring')
    .description('press the button of the doorbell that runs on this computer')
    .addOption(dataOption('camera'))
    // Commander gives --data to `camera`, wherever it stands.
    .action(async () => (await import('../commands/ring')).runRing(camera.opts()))

  camera
    .command('hand-over')
    .description("give the footage of earlier accounts to the device's present account")
    .addOption(dataOption('camera'))
    .action(async () => (await import('../commands/hand-over')).runHandOver(camera.opts()))
}
