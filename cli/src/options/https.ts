import { expandHome } from './common'
import { option } from './option'

export function httpsOptions() {
  return [
    option('--tls-cert <file>', 'serve HTTPS with this certificate and its chain, in PEM'),
    option('--tls-key <file>', "that certificate's key"),
  ]
    .map((each) => each.argParser((path) => expandHome(path.trim())))
    .concat(trustProxyOption())
}

function trustProxyOption() {
  return option(
    '--trust-proxy <address>',
    "a reverse proxy whose word on a caller's address counts: an address, a range or loopback"
  ).argParser((text, earlier: string[] = []) => [
    ...earlier,
    ...(text.toLowerCase().match(/[^\s,]+/g) ?? []).map((each) =>
      each === 'localhost' ? 'loopback' : each
    ),
  ])
}
