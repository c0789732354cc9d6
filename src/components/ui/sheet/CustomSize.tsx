import { useState, type ReactNode } from 'react'
import { TextInput, View } from 'react-native'
import { SIZE_RANGE_TB } from '@/engine'
import { announce } from '@/lib/a11y/screenReader'
import { useWords } from '@/lib/i18n/words'
import { readSize, type SizeProblem } from '@/lib/input/readSize'
import { usePalette } from '@/lib/theme/usePalette'
import AppText from '../AppText'
import Button from '../Button'

interface Props {
  /** The size in use, when it is not a preset. */
  initialTB: number | null
  onPick: (sizeTB: number) => void
}

export default function CustomSize({ initialTB, onPick }: Props): ReactNode {
  const { language, t, number, tb } = useWords()
  const palette = usePalette()
  const [text, setText] = useState(initialTB === null ? '' : number(initialTB))
  const [problem, setProblem] = useState<SizeProblem | null>(null)

  const explain = (cause: SizeProblem): string =>
    t(`size.${cause}`, {
      min: number(SIZE_RANGE_TB.min),
      max: tb(SIZE_RANGE_TB.max),
      example: number(7.68),
      fraction: number(0.6),
    })

  const submit = (): void => {
    const reading = readSize(text)
    if ('sizeTB' in reading) return onPick(reading.sizeTB)
    setProblem(reading.problem)
    announce(explain(reading.problem))
  }

  return (
    <View className="gap-1 pt-3">
      <AppText aria-hidden kind="caption">
        {t('size.custom')}
      </AppText>
      <View className="flex-row gap-1.5">
        <TextInput
          aria-label={t('size.custom')}
          accessibilityLanguage={language}
          value={text}
          onChangeText={(typed) => {
            setText(typed)
            setProblem(null)
          }}
          onSubmitEditing={submit}
          submitBehavior="submit"
          inputMode="decimal"
          selectTextOnFocus
          disableFullscreenUI
          placeholder={`${number(SIZE_RANGE_TB.min)}–${number(SIZE_RANGE_TB.max)}`}
          placeholderTextColor={palette.muted}
          testID="custom-size"
          className={`type-section min-h-touch min-w-0 flex-1 rounded-field border bg-field px-3 ${problem ? 'border-error' : 'border-border'}`}
        />
        <Button label={t('size.apply')} onPress={submit} testID="custom-size-apply" />
      </View>
      {problem && (
        <AppText testID="custom-size-error" kind="note" className="text-error">
          {explain(problem)}
        </AppText>
      )}
    </View>
  )
}
