import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { countBySize, drivesIn, type Baseline } from '@/engine'
import { realLimitInBrief } from '@/lib/i18n/phrases'
import { useWords, type Words } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import {
  clearBaseline,
  revertToBaseline,
  saveBaseline,
  useBaselineStore,
} from '@/stores/baselineStore'
import { calculatedNas } from '@/stores/nasStore'
import { useUndoStore } from '@/stores/undoStore'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Card from '../ui/Card'
import CardHeader from '../ui/CardHeader'
import StayPut from '../ui/panes/StayPut'
import TextButton from '../ui/TextButton'

export default function BaselineCard(): ReactNode {
  const words = useWords()
  const { t } = words
  const baseline = useBaselineStore()
  const undo = useUndoStore()
  const valid = useStore(calculatedNas, ({ result }) => result.valid)

  // A revert can add or remove 28 bays above this card, and its Undo must stay in view.
  const [presses, setPresses] = useState(0)
  const staying = (act: () => void) => (): void => {
    act()
    setPresses(presses + 1)
  }

  return (
    <StayPut through={presses}>
      <Card>
        <CardHeader title={t('baseline.title')}>
          {undo && undo.action !== 'upgrade' && (
            <TextButton
              label={t(`baseline.undo.${undo.action}`)}
              onPress={staying(undo.restore)}
              testID="nas-undo"
            />
          )}
        </CardHeader>
        <AppText testID="baseline" kind="note">
          {baseline ? describe(words, baseline) : t('baseline.hint')}
        </AppText>
        <View className="flex-row flex-wrap items-start gap-1.5">
          <Button
            kind="outlined"
            label={t('baseline.save')}
            disabled={!valid}
            onPress={staying(saveBaseline)}
            testID="nas-save"
          />
          {baseline && (
            <>
              <Button
                kind="outlined"
                label={t('baseline.revert')}
                onPress={staying(revertToBaseline)}
                testID="nas-revert"
              />
              <Button
                kind="outlined"
                label={t('baseline.clear')}
                onPress={staying(clearBaseline)}
                testID="nas-clear"
              />
            </>
          )}
        </View>
      </Card>
    </StayPut>
  )
}

function describe(words: Words, { config, result }: Baseline): string {
  const { t, tb, driveSize } = words
  const drives = countBySize(drivesIn(config.bays)).map(
    ([sizeTB, count]) => `${count}\u00a0×\u00a0${driveSize(sizeTB)}`,
  )
  const saved = t('baseline.saved', {
    system: TOPIC_NAMES[config.system],
    usable: tb(result.usableTB),
  })
  return [saved, realLimitInBrief(words, config, result), drives.join(' + ')]
    .filter(Boolean)
    .join('\n')
}
