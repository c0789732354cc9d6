// Each weight comes by its own path: the package's index would bundle all eighteen.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'

export const FONTS = { Inter_400Regular, Inter_700Bold, Inter_800ExtraBold }
