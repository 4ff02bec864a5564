import { execFile, type ExecFileException } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { UserError, type WifiNetwork } from '@homecam/protocol'
import { lastLine } from '../media/ffmpeg'

const WAIT_SECONDS = '45'
const WRONG_DETAILS = 'check its name and password, and that it is in range'

/** By nmcli's exit status. A wrong password ends as a timeout or as a failed activation. */
const CAUSES: Record<string, string> = {
  ENOENT: 'nmcli is not installed',
  3: WRONG_DETAILS,
  4: WRONG_DETAILS,
  8: 'NetworkManager is not running',
}

/**
 * Adds a NetworkManager profile, and resolves once it is connected. A profile that fails is
 * deleted. The password goes by a private file, since other users can read a command line.
 */
export async function joinWifi({ name, password }: WifiNetwork, dir: string, signal: AbortSignal) {
  const profile = `homecam-${randomBytes(4).toString('hex')}`
  const passwordFile = join(dir, 'wifi-password')
  const security = password ? ['wifi-sec.key-mgmt', 'wpa-psk'] : []
  const secrets = password ? ['passwd-file', passwordFile] : []
  const settings = ['type', 'wifi', 'con-name', profile, 'ssid', name, 'wifi.hidden', 'yes']
  try {
    await writeFile(passwordFile, `802-11-wireless-security.psk:${escapeSecret(password)}\n`, {
      mode: 0o600,
    })
    await nmcli(['connection', 'add', ...settings, ...security], signal)
    await nmcli(['--wait', WAIT_SECONDS, 'connection', 'up', 'id', profile, ...secrets], signal)
  } catch (error) {
    await nmcli(['connection', 'delete', 'id', profile]).catch(() => {})
    const { code, stderr, message } = error as ExecFileException
    const cause = CAUSES[String(code)] ?? lastLine((stderr || message).trim())
    throw new UserError(`Could not join the Wi-Fi network ${JSON.stringify(name)}: ${cause}`)
  } finally {
    await rm(passwordFile, { force: true })
  }
}

function nmcli(args: string[], signal?: AbortSignal) {
  return promisify(execFile)('nmcli', args, { signal })
}

/** nmcli trims a secret and reads backslash escapes in it. */
function escapeSecret(secret: string) {
  const toOctal = (character: string) => character.charCodeAt(0).toString(8).padStart(3, '0')
  return secret.replace(/[\\ \t\n\v\f\r]/g, (character) => `\\${toOctal(character)}`)
}
