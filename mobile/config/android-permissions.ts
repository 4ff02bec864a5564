import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins'

const ANDROID_10 = '29'

/** Libraries declare these for features that the app does not use. */
export const UNUSED_PERMISSIONS = [
  // react-native-webrtc
  'android.permission.CAMERA',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Reading the photo library
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  // expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: timed notifications, Google's push and install referrer
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications: counts on the icon
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

/** From Android 11 on, adding to the photo library needs no permission, and so no prompt. */
export const withStorageUpToAndroid10: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (permission['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue
      Object.assign(permission, { 'android:maxSdkVersion': ANDROID_10 })
    }
    return mod
  })
