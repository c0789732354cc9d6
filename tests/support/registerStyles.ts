import { readFileSync } from 'node:fs'
import { StyleSheet } from 'nativewind'
// NativeWind leaves the core components unwrapped under test.
import 'react-native-css-interop/dist/runtime/components'

StyleSheet.registerCompiled(JSON.parse(readFileSync('build/phoneStyles.json', 'utf8')))
