import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins'

const en = {
  NSLocalNetworkUsageDescription: 'Home Camera reaches your server and cameras at home.',
  NSPhotoLibraryAddUsageDescription: 'Home Camera saves the pictures and clips that you choose.',
  NSMicrophoneUsageDescription:
    'Home Camera uses the microphone when you talk through a camera, and to open its sound.',
  // Never shown. Apple refuses an upload without it, since WebRTC links the camera's interface.
  NSCameraUsageDescription: "Home Camera does not use this phone's camera.",
}

const es: typeof en = {
  NSLocalNetworkUsageDescription: 'Home Camera se conecta a tu servidor y a tus cámaras en casa.',
  NSPhotoLibraryAddUsageDescription: 'Home Camera guarda las fotos y los clips que elijas.',
  NSMicrophoneUsageDescription:
    'Home Camera usa el micrófono cuando hablas por una cámara y para abrir su sonido.',
  NSCameraUsageDescription: 'Home Camera no usa la cámara de este teléfono.',
}

export const PROMPTS = { en, es }

/** What `parseServerAddress` takes for home. iOS itself knows `.local` and dotless names. */
const HOME_DOMAINS = ['lan', 'internal', 'home.arpa', 'localhost']
const HOME_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '169.254.0.0/16', 'fc00::/7']
const PLAIN_HTTP = { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true }

export const PLAIN_HTTP_AT_HOME = {
  NSAllowsLocalNetworking: true,
  NSExceptionDomains: Object.fromEntries(
    [...HOME_DOMAINS, ...HOME_RANGES].map((home) => [home, PLAIN_HTTP])
  ),
}

/** expo-notifications adds it. Ours are local, and a free Apple account cannot sign it. */
export const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })
