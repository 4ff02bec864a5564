import { Command } from 'commander'
import manifest from '../package.json' with { type: 'json' }
import {
  alertOptions,
  allowOriginOption,
  cardOption,
  cardSizeOption,
  cloudQuotaOption,
  dataOption,
  listOption,
  logLevelOption,
  modelsOption,
  mailOptions,
  option,
  parseIpAddress,
  portOption,
  readSwitchVariables,
  relayOptions,
  speakerOption,
  webRootOption,
} from './options'

/** Each command is loaded when it runs, so that a camera's memory holds nothing of the server. */
export function createProgram() {
  const program = new Command('homecam')
    .description('A home camera and doorbell manager that a household runs itself')
    .version(manifest.version)
    .configureOutput({ outputError: (text, write) => write(hidePasswords(text)) })
    .hook('preAction', (_, command) => readSwitchVariables(command))

  program
    .command('demo')
    .description('run the server with four stand-in devices, or with your own camera')
    .addOption(portOption())
    .addOption(dataOption('demo'))
    .addOption(option('--source <source>', 'pair this camera or file in place of the stand-ins'))
    .addOption(option('--substream <source>', "that camera's smaller stream, for SD"))
    .addOption(speakerOption().default('muted'))
    .addOption(modelsOption())
    .addOption(option('--json', 'print one line of JSON once the devices are online'))
    .addOption(option('--lan', 'let phones on the home network in, and close sign-up'))
    .addOption(webRootOption())
    .addOption(allowOriginOption())
    .addOption(logLevelOption().default('warn'))
    .action(async (options) => (await import('./commands/demo')).runDemo(options))

  const server = program
    .command('server')
    .description('run the server alone')
    .addOption(portOption())
    .addOption(
      option('--host <address>', 'where to listen; 0.0.0.0 for every network').default('127.0.0.1')
    )
    .addOption(dataOption('server'))
    .addOption(cloudQuotaOption())
    .addOption(option('--open-sign-up', 'let anyone sign up, without an invitation code'))
    .addOption(webRootOption())
    .addOption(allowOriginOption())
    .addOption(logLevelOption().default('info'))
    .action(async (options) => (await import('./commands/server')).runServer(options))
  for (const each of [...relayOptions(), ...mailOptions(), ...alertOptions()])
    server.addOption(each)

  program
    .command('invite')
    .description('print a new one-time invitation code for signing up')
    .addOption(dataOption('server'))
    .action(async (options) => (await import('./commands/invite')).runInvite(options))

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
    .addOption(option('--pair <token>', 'pair with this token, in place of a QR code'))
    .addOption(option('--join-wifi', "join the QR code's Wi-Fi network, through NetworkManager"))
    .addOption(
      option('--bind-address <ip>', 'send video only from this address').argParser(parseIpAddress)
    )
    .addOption(logLevelOption().default('info'))
    .action(async (options) => (await import('./commands/camera')).runCamera(options))

  camera
    .command('ring')
    .description('press the button of the doorbell that runs on this computer')
    .addOption(dataOption('camera'))
    // Commander gives --data to `camera`, wherever it stands.
    .action(async () => (await import('./commands/ring')).runRing(camera.opts()))

  return program
}

/** A usage error quotes what was typed, which may be a camera's address. */
function hidePasswords(text: string) {
  return text.replace(/\/\/.*@/, '//…@')
}
