import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useLocales } from 'expo-localization'
import { Dimensions } from 'react-native'
import { restoreAllDrives } from '@/stores/failedDrivesStore'
import App from '../../App'
import { memoryStorage } from './memoryStorage'

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))

export function resize(width, height, fontScale = 1) {
  const window = { width, height, fontScale, scale: 2 }
  return act(async () => Dimensions.set({ window, screen: window }))
}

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

export async function tap(...testIDs) {
  for (const testID of testIDs) {
    fireEvent.press(screen.getByTestId(testID))
    await wait()
  }
}

export const byId = (testID) => screen.getByTestId(testID)
export const isShown = (testID) => screen.queryByTestId(testID) !== null
export const ON_NAS = { tab: 'nas', language: 'system' }
