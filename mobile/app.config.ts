import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'
import { palettes } from './lib/theme/tokens'

const VARIANTS = {
  development: { name: 'Home Camera Dev', id: 'app.homecam.dev', scheme: 'homecam-dev' },
  staging: { name: 'Home Camera Staging', id: 'app.homecam.staging', scheme: 'homecam-staging' },
  production: { name: 'Home Camera', id: 'app.homecam', scheme: 'homecam' },
}

const SPANISH_PROMPTS = {
  NSLocalNetworkUsageDescription: 'Home Camera se conecta a tu servidor y a tus cámaras en casa.',
  NSPhotoLibraryAddUsageDescription: 'Home Camera guarda las fotos y los clips que elijas.',
  NSCameraUsageDescription: 'Home Camera no usa la cámara de este teléfono.',
  NSMicrophoneUsageDescription:
    'Home Camera usa el micrófono cuando hablas por una cámara y para abrir su sonido.',
}

export default function appConfig(): ExpoConfig {
  const { name, id, scheme } = chooseVariant(process.env.APP_VARIANT ?? 'production')
  return {
    name,
    scheme,
    version,
    slug: 'homecam',
    icon: './assets/icon.png',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    locales: { es: { ios: SPANISH_PROMPTS } },
    ios: {
      bundleIdentifier: id,
      supportsTablet: true,
      infoPlist: {
        NSLocalNetworkUsageDescription: 'Home Camera reaches your server and cameras at home.',
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: id,
      adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palettes.light.page },
      permissions: ['android.permission.CHANGE_NETWORK_STATE'],
      blockedPermissions: [
        'android.permission.CAMERA',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      ],
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
    experiments: { typedRoutes: true, baseUrl: '/app' },
    extra: { sentryDsn: process.env.SENTRY_DSN?.trim() || undefined },
    plugins: [
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      'expo-notifications',
      'expo-router',
      'expo-video',
      ['expo-secure-store', { faceIDPermission: false }],
      // Android cannot allow plain HTTP by address range, so the app checks the address itself.
      ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
      [
        'expo-splash-screen',
        {
          image: './assets/mark.png',
          imageWidth: 200,
          backgroundColor: palettes.light.page,
          dark: { backgroundColor: palettes.dark.page },
        },
      ],
      [
        'expo-media-library',
        {
          photosPermission: false,
          savePhotosPermission: 'Home Camera saves the pictures and clips that you choose.',
          granularPermissions: [],
        },
      ],
      [
        '@config-plugins/react-native-webrtc',
        {
          cameraPermission: "Home Camera does not use this phone's camera.",
          microphonePermission:
            'Home Camera uses the microphone when you talk through a camera, and to open its sound.',
        },
      ],
    ],
  }
}

function chooseVariant(name: string) {
  if (name in VARIANTS) return VARIANTS[name as keyof typeof VARIANTS]
  throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}`)
}
