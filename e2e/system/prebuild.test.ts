import { readFileSync } from 'node:fs'
import path from 'node:path'
import plist from '@expo/plist'
import { isHomeNetworkHost } from '@homecam/protocol'
import { PNG } from 'pngjs'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { palettes } from '../../mobile/lib/base/theme/tokens'
import { androidLibraries, androidManifest, mergedPermissions, prebuild } from '../support/prebuild'
import { Rig } from '../support/rig'

const VARIANTS = [
  { name: 'Home Camera', id: 'app.homecam', schemes: ['homecam'], env: { APP_VARIANT: '' } },
  {
    name: 'Home Camera Dev',
    id: 'app.homecam.dev',
    schemes: ['homecam-dev', 'exp+homecam'],
    env: { APP_VARIANT: 'development' },
  },
  {
    name: 'Home Camera Staging',
    id: 'org.example.cam.staging',
    schemes: ['homecam-staging'],
    env: { APP_VARIANT: ' Staging ', APP_ID: 'org.example.cam', SENTRY_DSN: 'http://k@[::1]/1' },
  },
]

const PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
]

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'CHANGE_NETWORK_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE up to 29',
].map((name) => `android.permission.${name}`)

const rig = new Rig()
let projects: string[]
let libraries: string[]

beforeAll(async () => {
  projects = await Promise.all(VARIANTS.map(({ env }) => prebuild(rig, { APP_ID: '', ...env })))
  libraries = await androidLibraries()
})
afterAll(() => rig.close())

describe.each(VARIANTS)('$name', (variant) => {
  const { name, id, schemes } = variant
  const target = name.replaceAll(' ', '')
  const file = (name) => path.join(projects[VARIANTS.indexOf(variant)], name)
  const text = (name) => readFileSync(file(name), 'utf8')
  const iosPlist = (name) => plist.parse(text(`ios/${target}/${name}`))

  test('iOS asks only for what we use, in English and Spanish', () => {
    const info = iosPlist('Info.plist')
    const [english, spanish] = ['en', 'es'].map((language) => {
      const lines = text(`ios/${target}/Supporting/${language}.lproj/InfoPlist.strings`)
      return Object.fromEntries(
        [...lines.matchAll(/(\w+) = "(.+)";/g)].map((line) => line.slice(1))
      )
    })
    for (const texts of [info, english, spanish]) {
      const prompts = Object.keys(texts).filter((key) => key.endsWith('UsageDescription'))
      expect(prompts.sort()).toEqual(PROMPTS)
    }
    for (const key of PROMPTS) {
      expect(info[key]).toBe(english[key])
      expect(english[key]).toMatch(/^Home Camera .+\.$/)
      expect(spanish[key]).toMatch(/^Home Camera .+\.$/)
      expect(spanish[key]).not.toBe(english[key])
    }
    expect(info.UIBackgroundModes ?? []).toEqual([])
    expect(Object.keys(iosPlist(`${target}.entitlements`))).toEqual([])
  })

  test('iOS allows plain HTTP at home only', () => {
    const { NSExceptionDomains, ...rest } = iosPlist('Info.plist').NSAppTransportSecurity
    expect(rest).toEqual({ NSAllowsLocalNetworking: true })
    expect(Object.keys(NSExceptionDomains)).toEqual(
      expect.arrayContaining(['lan', 'home.arpa', '192.168.0.0/16'])
    )
    for (const [home, exception] of Object.entries(NSExceptionDomains)) {
      const host = home.includes('/') ? home.split('/')[0] : `server.${home}`
      expect(isHomeNetworkHost(host), home).toBe(true)
      expect(exception).toEqual({
        NSIncludesSubdomains: true,
        NSExceptionAllowsInsecureHTTPLoads: true,
      })
    }
  })

  test('Android asks only for what we use, reaches a home server and backs up nothing', async () => {
    expect(await mergedPermissions(file('android/app'), libraries)).toEqual(ANDROID_PERMISSIONS)
    const { application } = await androidManifest(file('android/app'))
    expect(application[0].$).toMatchObject({
      'android:usesCleartextTraffic': 'true',
      'android:allowBackup': 'false',
    })
  })

  test('it has its own name, id and links, and its build uploads nothing', () => {
    const info = iosPlist('Info.plist')
    const xcode = text(`ios/${target}.xcodeproj/project.pbxproj`)
    const gradle = text('android/app/build.gradle')
    const iosSchemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)
    const manifest = text('android/app/src/main/AndroidManifest.xml')
    const androidSchemes = manifest.match(/(?<=android:scheme=")[^"]*homecam[^"]*/g)

    expect(info.CFBundleDisplayName).toBe(name)
    expect(text('android/app/src/main/res/values/strings.xml')).toContain(`>${name}<`)
    expect(xcode).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${id}"`)
    expect(gradle).toContain(`applicationId '${id}'`)
    expect(iosSchemes.filter((scheme) => scheme !== id)).toEqual(schemes)
    expect(androidSchemes).toEqual(schemes)
    expect(xcode + gradle).not.toMatch(/sentry/i)
  })

  test('the icons and the splash show our mark', () => {
    const ios = `ios/${target}/Images.xcassets`
    const android = 'android/app/src/main/res'
    const { accent, page } = palettes.light
    const pictures = {
      [`${ios}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`]: [accent, page],
      [`${ios}/SplashScreenLogo.imageset/image@3x.png`]: [accent, page],
      [`${android}/mipmap-xxxhdpi/ic_launcher.webp`]: [accent, page],
      [`${android}/mipmap-xxxhdpi/ic_launcher_foreground.webp`]: [accent, page],
      [`${android}/mipmap-xxxhdpi/ic_launcher_monochrome.webp`]: ['#FFFFFF'],
      [`${android}/drawable-xxxhdpi/splashscreen_logo.png`]: [accent, page],
      [`${android}/drawable-xxxhdpi/notification_icon.png`]: ['#FFFFFF'],
    }
    for (const [picture, colours] of Object.entries(pictures)) {
      expect(mainColours(file(picture)), picture).toEqual(colours)
    }
    expect(text(`${android}/values/colors.xml`)).toContain(`"splashscreen_background">${page}`)
    expect(text(`${android}/values-night/colors.xml`)).toContain(palettes.dark.page)
  })
})

test.each([
  [{ APP_VARIANT: 'constructor' }, 'APP_VARIANT must be one of'],
  [{ APP_ID: 'my-home.camera' }, 'APP_ID must be words'],
])('%o is refused', async (env, message) => {
  await expect(prebuild(rig, env)).rejects.toThrow(message)
})

/** Those that fill over 5% of the opaque pixels. Expo's .webp files hold PNG data. */
function mainColours(file: string) {
  const { data } = PNG.sync.read(readFileSync(file))
  const counts = new Map<number, number>()
  let opaque = 0
  for (let at = 0; at < data.length; at += 4) {
    if (data[at + 3] < 255) continue
    const colour = data.readUIntBE(at, 3)
    counts.set(colour, (counts.get(colour) ?? 0) + 1)
    opaque++
  }
  return [...counts]
    .filter(([, count]) => count > opaque * 0.05)
    .map(([colour]) => `#${colour.toString(16).padStart(6, '0').toUpperCase()}`)
    .sort()
}
