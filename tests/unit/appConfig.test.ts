import { execSync } from 'node:child_process'
import { LANGUAGES } from '@/lib/i18n/languages'

function introspect(variant) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  return JSON.parse(execSync('npx expo config --type introspect --json', { env, stdio: 'pipe' }))
}

const permissionsOf = (config) =>
  config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'])

let release
beforeAll(() => (release = introspect('')))

test('a release asks for no Android permission, and keeps its data out of backups', () => {
  const [application] = release._internal.modResults.android.manifest.manifest.application
  expect(permissionsOf(release)).toEqual([])
  expect(application.$['android:allowBackup']).toBe('false')
})

test('a development build can reach Metro', () => {
  expect(permissionsOf(introspect('development'))).toEqual(['android.permission.INTERNET'])
})

test('iOS and Android are told of every language, and may rotate', () => {
  const { ios, android } = release._internal.modResults
  const [application] = android.manifest.manifest.application
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES)
  expect(application.$['android:localeConfig']).toBe('@xml/locales_config')
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  )
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified')
})

test('iOS adopts scenes, without which a build from Xcode 27 is killed at launch', () => {
  const { UIApplicationSceneManifest: manifest } = release._internal.modResults.ios.infoPlist
  expect(manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1)
})

test('iOS is told that the app uses no non-exempt encryption', () => {
  expect(release._internal.modResults.ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false)
})
