import 'react-native-gesture-handler/jestSetup'

// As on Hermes, so that the polyfill is what picks the plurals.
delete Intl.PluralRules

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-safe-area-context', () => {
  return require('react-native-safe-area-context/jest/mock').default
})
jest.mock('@react-native-async-storage/async-storage', () => {
  return require('@react-native-async-storage/async-storage/jest/async-storage-mock')
})
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }))
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }))
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }))

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})
