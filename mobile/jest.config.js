const { readFileSync, readdirSync } = require('node:fs')
const { availableParallelism } = require('node:os')
const path = require('node:path')

const testFolder = path.join(__dirname, 'test')
const mocksFolder = path.join(testFolder, 'mocks')

/** `test/mocks/NAME.ts` stands in for the package NAME in every test. */
const mocks = readdirSync(mocksFolder, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => [
    `^${file.replace(/\.tsx?$/, '').replaceAll(path.sep, '/')}$`,
    path.join(mocksFolder, file),
  ])

const tests = readdirSync(testFolder, { recursive: true })
  .filter((file) => /\.test\.tsx?$/.test(file))
  .map((file) => path.join(testFolder, file))

/** Every test runs as on iOS. A file that names one of these runs as on Android too. */
const PLATFORM_WORDS = /Platform\.OS|BackHandler|Android/
const androidTests = tests.filter((file) => PLATFORM_WORDS.test(readFileSync(file, 'utf8')))

function project(platform, files) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [untransformed, ...otherIgnored] = preset.transformIgnorePatterns
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: files.map((file) => `<rootDir>/${path.relative(__dirname, file)}`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.[jt]sx?$': ['<rootDir>/test/support/transformer.js', { platform }] },
    // Each look-up of a global in Jest's sandbox is a slow call, and React makes millions.
    sandboxInjectedGlobals: ['Object', 'Array', 'Math', 'Error'],
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(@rn-primitives|p-limit|yocto-queue|'),
      ...otherIgnored,
    ],
    moduleNameMapper: {
      ...Object.fromEntries(mocks),
      '\\.css$': '<rootDir>/test/support/stylesheet.js',
      '^lucide-react-native/icons/(.*)$': path.join(
        path.dirname(require.resolve('lucide-react-native')),
        'icons/$1.js'
      ),
      '^@/(.*)$': '<rootDir>/$1',
    },
  }
}

module.exports = {
  projects: [project('ios', tests), project('android', androidTests)],
  testTimeout: 180_000,
  // The default is one worker on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
}
