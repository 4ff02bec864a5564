import { execFile } from 'node:child_process'
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'
import configPlugins from 'expo/config-plugins.js'
import { EXPO_ENV } from '../../scripts/commands'
import { MOBILE, ROOT, tool } from '../../scripts/paths'
import type { Rig } from './rig'

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'config', 'lib/base/theme', 'public']

/** Gradle fetches these, so their manifests are not in node_modules. */
const MAVEN_PERMISSIONS = {
  'androidx.biometric:biometric:1.1.0': [
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
  'com.android.installreferrer:installreferrer:2.2': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging:25.0.1': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger:1.1.22': [
    'android.permission.READ_APP_BADGE',
    ...within('com.anddoes.launcher', 'UPDATE_COUNT'),
    ...within('com.htc.launcher', 'READ_SETTINGS', 'UPDATE_SHORTCUT'),
    ...within('com.huawei.android.launcher', 'CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'),
    ...within('com.majeur.launcher', 'UPDATE_BADGE'),
    ...within('com.oppo.launcher', 'READ_SETTINGS', 'WRITE_SETTINGS'),
    ...within('com.sec.android.provider.badge', 'READ', 'WRITE'),
    ...within('com.sonyericsson.home', 'BROADCAST_BADGE'),
    ...within('com.sonymobile.home', 'PROVIDER_INSERT_BADGE'),
    ...within('com.vivo.notification', 'BADGE_ICON'),
    ...within('me.everything.badger', 'BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'),
  ],
}

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[]
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>
}

/** Writes the iOS and Android projects into a copy of the app's settings, and gives its folder. */
export async function prebuild(rig: Rig, env: Record<string, string>) {
  const folder = rig.newFolder('app')
  for (const name of INPUTS) {
    cpSync(path.join(MOBILE, name), path.join(folder, name), { recursive: true })
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'))
  await runTool('expo', ['prebuild', '--no-install'], folder, env)
  return folder
}

export async function androidManifest(moduleFolder: string) {
  const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest
  return (await readAndroidManifestAsync(manifestFile(moduleFolder))).manifest
}

/** What a release build asks for, once Gradle has merged the libraries' manifests into ours. */
export async function mergedPermissions(app: string, libraries: string[]) {
  const merged = new Map<string, string | undefined>()
  for (const name of mavenPermissions(libraries)) merged.set(name, undefined)
  for (const folder of [...libraries, app]) {
    if (!existsSync(manifestFile(folder))) continue
    for (const { $ } of (await androidManifest(folder))['uses-permission'] ?? []) {
      const maxSdk = ($ as Record<string, string>)['android:maxSdkVersion']
      if ($['tools:node'] === 'remove') merged.delete($['android:name'])
      else merged.set($['android:name'], maxSdk)
    }
  }
  return [...merged].map(([name, maxSdk]) => (maxSdk ? `${name} up to ${maxSdk}` : name)).sort()
}

/** The folder of each library that autolinking adds to the Android project. */
export async function androidLibraries() {
  const [expo, reactNative] = await Promise.all([
    autolinked<ExpoModules>('resolve'),
    autolinked<ReactNativeModules>('react-native-config'),
  ])
  return [
    path.join(ROOT, 'node_modules/react-native/ReactAndroid'),
    ...expo.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(reactNative.dependencies).flatMap(
      ({ platforms }) => platforms.android?.sourceDir ?? []
    ),
  ]
}

function mavenPermissions(libraries: string[]) {
  const scripts = libraries
    .flatMap((folder) => ['build.gradle', 'build.gradle.kts'].map((name) => `${folder}/${name}`))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'))
  return Object.entries(MAVEN_PERMISSIONS).flatMap(([library, permissions]) => {
    if (scripts.some((script) => script.includes(library))) return permissions
    throw new Error(`${library} is no longer used. Read the manifest of what replaced it.`)
  })
}

async function autolinked<Modules>(command: string) {
  const args = [command, '--platform', 'android', '--json']
  const { stdout } = await runTool('expo-modules-autolinking', args, MOBILE)
  return JSON.parse(stdout) as Modules
}

function within(maker: string, ...names: string[]) {
  return names.map((name) => `${maker}.permission.${name}`)
}

function manifestFile(moduleFolder: string) {
  return path.join(moduleFolder, 'src/main/AndroidManifest.xml')
}

function runTool(name: string, args: string[], cwd: string, env = {}) {
  return promisify(execFile)(tool(name), args, {
    cwd,
    env: { ...process.env, ...EXPO_ENV, CI: '1', ...env },
  })
}
