const sucrase = require('sucrase')

/** Compiles for Jest with Sucrase. On a cold cache, Babel takes longer than all of the tests. */
exports.process = (source, file, { transformerConfig: { platform } }) => {
  const code = source.replaceAll('process.env.EXPO_OS', JSON.stringify(platform))
  try {
    return compile(code, file)
  } catch (error) {
    if (!code.includes('@flow')) throw error
    return compile(withoutFlow(code), file)
  }
}

function compile(source, file) {
  const { code, sourceMap } = sucrase.transform(source, {
    filePath: file,
    transforms: [...syntaxOf(file), 'imports', 'jest'],
    jsxRuntime: 'automatic',
    jsxImportSource: 'nativewind',
    production: true,
    sourceMapOptions: file.includes('/node_modules/') ? undefined : { compiledFilename: file },
  })
  return { code, map: sourceMap }
}

function syntaxOf(file) {
  if (file.endsWith('.ts')) return ['typescript']
  return [file.endsWith('.tsx') ? 'typescript' : 'flow', 'jsx']
}

/** Parts of React Native are in a newer Flow than Sucrase reads. */
function withoutFlow(source) {
  return require('@babel/core').transformSync(source, {
    configFile: false,
    plugins: ['babel-plugin-syntax-hermes-parser', '@babel/plugin-transform-flow-strip-types'],
  }).code
}
