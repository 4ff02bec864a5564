import { existsSync } from 'node:fs'
import { isIPv4 } from 'node:net'
import { fileURLToPath } from 'node:url'
import { parseUrlWithoutLogin } from '@homecam/camera/address'
import { UserError } from '@homecam/camera/user-error'
import { InvalidArgumentError } from 'commander'
import { listOption, option } from './option'

const DEFAULT_PORT = 8470

export function portOption() {
  return option('--port <port>', 'the port to listen on, or 0 for any free one')
    .argParser(parsePort)
    .default(DEFAULT_PORT)
}

export function webRootOption() {
  const bundled = fileURLToPath(new URL('./web', import.meta.url))
  const fromSource = fileURLToPath(new URL('../../../dist/web', import.meta.url))
  return option('--web-root <dir>', 'the folder of the web build').default(
    existsSync(bundled) ? bundled : fromSource,
    'dist/web'
  )
}

export function allowOriginOption() {
  return listOption('--allow-origin <url>', 'another site that may call the server', parseOrigin)
}

export function cloudQuotaOption() {
  return option('--cloud-quota <GB>', "room for each account's cloud clips").argParser(parseQuota)
}

export function relayOptions() {
  return [
    option(
      '--public-address <host>',
      'where the internet reaches this server; starts the relay'
    ).argParser(parseHost),
    option('--relay-port <port>', "the relay's port (default: 3478)").argParser(parseFixedPort),
    option('--relay-host <host>', 'use the coturn at this name or address').argParser(parseHost),
    option('--relay-secret-file <file>', "the file with that coturn's static-auth-secret"),
  ]
}

export function mailOptions() {
  return [
    option('--smtp-url <url>', 'send mail through smtp://HOST:PORT or smtps://HOST:PORT'),
    option('--smtp-user <name>', 'the user name at that mail server'),
    option('--smtp-password <password>', 'its password; best given as a variable'),
    option('--mail-from <address>', 'the sender of mail (default: the SMTP user)'),
    option('--mail-per-day <count>', 'the most mails in 24 hours (default: 450)').argParser(
      parseMailCount
    ),
  ]
}

export function alertOptions() {
  return [
    option('--public-url <url>', 'where links in alerts lead').argParser(parseServiceUrl),
    option('--ntfy-url <url>', 'your own ntfy server, for alerts').argParser(parseServiceUrl),
    option('--ntfy-token <token>', 'its access token; best given as a variable'),
  ]
}

function parsePort(text: string) {
  if (/^\s*\d+\s*$/.test(text) && Number(text) <= 65535) return Number(text)
  throw new InvalidArgumentError('A port is a number from 0 to 65535.')
}

function parseQuota(text: string) {
  const gigabytes = Number(/^\s*(\d+(\.\d+)?)\s*(gb?)?\s*$/i.exec(text)?.[1])
  if (gigabytes >= 0.1) return gigabytes
  throw new InvalidArgumentError('Give a number of gigabytes, such as 50 or 0.5, and at least 0.1.')
}

function parseMailCount(text: string) {
  if (/^\s*\d+\s*$/.test(text) && Number(text) >= 20) return Number(text)
  throw new InvalidArgumentError('Give a whole number, and at least 20.')
}

function parseFixedPort(text: string) {
  const port = parsePort(text)
  if (port === 0) throw new InvalidArgumentError('The relay needs a fixed port.')
  return port
}

/** A pasted web address gives its host. */
function parseHost(text: string) {
  const address = text.includes('://') ? text.trim() : `https://${text.trim()}`
  const host = parseUrlWithoutLogin(address)?.hostname ?? ''
  // URL reads a number with a leading zero as octal.
  if (isIPv4(host) ? address.includes(host) : /^[a-z\d][a-z\d.-]*$/.test(host)) return host
  throw new InvalidArgumentError(
    'Give a name such as home.example.com, or an IPv4 address without leading zeros.'
  )
}

function parseOrigin(text: string) {
  if (/^https?:/i.test(text) && URL.canParse(text)) return new URL(text).origin
  throw new InvalidArgumentError('Give an address such as http://localhost:8081.')
}

function parseServiceUrl(text: string) {
  const url = /^\s*https?:\/\//i.test(text) && parseUrlWithoutLogin(text)
  if (url) return url.origin
  throw new UserError('Give --public-url and --ntfy-url as https://HOST, with no login.')
}
