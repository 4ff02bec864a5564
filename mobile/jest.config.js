const { readdirSync } = require('node:fs')
const { availableParallelism } = require('node:os')
const path = require('node:path')

const mocksFolder = path.join(__dirname, 'test/mocks')

/** `test/mocks/NAME.ts` stands in for the package NAME in every test. */
const mocks = readdirSync(mocksFolder, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => [
    `^${file.replace(/\.tsx?$/, '').replaceAll(path.sep, '/')}$`,
    path.join(mocksFolder, file),
  ])

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [untransformed, ...otherIgnored] = preset.transformIgnorePatterns
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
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
  projects: [project('ios'), project('android')],
  testTimeout: 180_000,
  // The default is one worker on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
}
