import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { UNUSED_PERMISSIONS, withStorageUpToAndroid10 } from './config/android-permissions'
import { PLAIN_HTTP_AT_HOME, PROMPTS, withoutPushEntitlement } from './config/ios-permissions'
import { palettes } from './lib/base/theme/tokens'
import { version } from './package.json'

const VARIANTS = {
  development: { name: 'Home Camera Dev', idSuffix: '.dev', scheme: 'homecam-dev' },
  staging: { name: 'Home Camera Staging', idSuffix: '.staging', scheme: 'homecam-staging' },
  production: { name: 'Home Camera', idSuffix: '', scheme: 'homecam' },
}

/** What both iOS and Android accept. */
const APP_ID = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i

export default function appConfig(): ExpoConfig {
  const variant = chooseVariant()
  const id = chooseId() + variant.idSuffix
  const config: ExpoConfig = {
    name: variant.name,
    scheme: variant.scheme,
    version,
    slug: 'homecam',
    icon: './assets/icon.png',
    primaryColor: palettes.light.accent,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    locales: { en: { ios: PROMPTS.en }, es: { ios: PROMPTS.es } },
    ios: {
      bundleIdentifier: id,
      supportsTablet: true,
      infoPlist: { ...PROMPTS.en, NSAppTransportSecurity: PLAIN_HTTP_AT_HOME },
    },
    android: {
      package: id,
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark-monochrome.png',
        backgroundColor: palettes.light.page,
      },
      allowBackup: false,
      permissions: ['android.permission.CHANGE_NETWORK_STATE'],
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
    experiments: { typedRoutes: true, baseUrl: '/app' },
    extra: { sentryDsn: setting('SENTRY_DSN') },
    plugins: [
      '@config-plugins/react-native-webrtc',
      'expo-router',
      'expo-video',
      // Android cannot allow plain HTTP by address range, so the app checks the address itself.
      ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
      ['expo-dev-client', { addGeneratedScheme: variant === VARIANTS.development }],
      ['expo-localization', { supportedLocales: Object.keys(PROMPTS) }],
      ['expo-media-library', { photosPermission: false, granularPermissions: [] }],
      ['expo-notifications', { icon: './public/badge.png', color: palettes.light.accent }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/mark.png',
          imageWidth: 200,
          backgroundColor: palettes.light.page,
          dark: { backgroundColor: palettes.dark.page },
        },
      ],
    ],
  }
  // Changes run in reverse order of registration, so these follow the plugins' own.
  return withoutPushEntitlement(withStorageUpToAndroid10(config))
}

function chooseVariant() {
  const name = setting('APP_VARIANT')?.toLowerCase() ?? 'production'
  if (Object.hasOwn(VARIANTS, name)) return VARIANTS[name as keyof typeof VARIANTS]
  throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}`)
}

function chooseId() {
  const id = setting('APP_ID') ?? 'app.homecam'
  if (APP_ID.test(id)) return id
  throw new Error('APP_ID must be words of letters and digits with dots, as in org.example.homecam')
}

function setting(name: string) {
  return process.env[name]?.trim() || undefined
}
