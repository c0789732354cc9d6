import { useEffect, type ReactNode } from 'react'
import { announce } from '@/lib/a11y/screenReader'
import { useWords } from '@/lib/i18n/words'
import AppText from '../AppText'
import Touchable from '../Touchable'

interface Props {
  sizeTB: number
  onPick: (sizeTB: number) => void
}

export default function SizeSuggestion({ sizeTB, onPick }: Props): ReactNode {
  const { t, driveSize } = useWords()
  const size = driveSize(sizeTB)
  const reason = t('size.meantBecause', { size })
  useEffect(() => announce(reason), [reason])

  return (
    <Touchable
      onPress={() => onPick(sizeTB)}
      testID="size-suggestion"
      className="my-1.5 min-h-touch justify-center rounded-field border border-accent bg-field px-2.5 py-1"
    >
      <AppText kind="value" color="accent">
        {t('size.useMeant', { size })}
      </AppText>
      <AppText kind="caption">{reason}</AppText>
    </Touchable>
  )
}
