import { render, screen } from '@testing-library/react-native'
import { useLocales } from 'expo-localization'
import { restoreAllDrives } from '@/stores/failedDrivesStore'
import App from '../../App'
import { memoryStorage } from './memoryStorage'
import { resize, wait } from './screen'

export * from './screen'

/** Starts the whole app, on its real navigators, as a phone would. */
export async function launch({
  records = {},
  storage = memoryStorage(records),
  size = [390, 844],
  device = 'en-US',
} = {}) {
  useLocales.mockReturnValue([{ languageTag: device }])
  restoreAllDrives()
  await resize(...size)
  render(<App storage={storage} />)
  await wait()
  return storage
}

export async function relaunch(options) {
  screen.unmount()
  await wait()
  await launch(options)
}

export const ON_NAS = { tab: 'nas', language: 'system' }
