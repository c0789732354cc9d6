const { execSync } = require('node:child_process')
const { mkdirSync, writeFileSync } = require('node:fs')
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common')
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn')

/** Compiles the classes as Metro does for a phone, so that tests see real styles. */
module.exports = () => {
  const env = { ...process.env, NATIVEWIND_OS: 'ios' }
  const css = execSync('npx tailwindcss --input global.css', { env, stdio: 'pipe' })
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 })
  mkdirSync('build', { recursive: true })
  writeFileSync('build/phoneStyles.json', JSON.stringify(styles))
}
