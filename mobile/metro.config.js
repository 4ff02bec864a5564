const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)
// The web build has the app's config compiled in, and Metro's cache would keep an earlier DSN.
config.cacheVersion += process.env.SENTRY_DSN ?? ''

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
