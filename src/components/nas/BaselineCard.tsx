import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { countBySize, drivesIn, type Baseline } from '@/engine'
import { useWords, type Words } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import {
  clearBaseline,
  revertToBaseline,
  saveBaseline,
  undoBaselineAction,
  useBaselineStore,
  useUndoStore,
} from '@/stores/baselineStore'
import { nasSetup } from '@/stores/nasStore'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Card from '../ui/Card'
import StayPut from '../ui/panes/StayPut'

export default function BaselineCard(): ReactNode {
  const words = useWords()
  const { t } = words
  const baseline = useBaselineStore()
  const undo = useUndoStore()
  const valid = useStore(nasSetup, ({ result }) => result.valid)

  // A revert can add or remove 28 bays above this card, and its Undo must stay in view.
  const [presses, setPresses] = useState(0)
  const button = (
    label: string,
    act: () => void,
    testID: string,
    disabled?: boolean,
  ): ReactNode => (
    <Button
      kind="outlined"
      label={label}
      disabled={disabled}
      onPress={() => {
        act()
        setPresses(presses + 1)
      }}
      testID={testID}
    />
  )

  return (
    <StayPut through={presses}>
      <Card title={t('baseline.title')}>
        <AppText testID="baseline" kind="note">
          {baseline ? describe(words, baseline) : t('baseline.hint')}
        </AppText>
        <View className="flex-row flex-wrap items-start gap-1.5">
          {button(t('baseline.save'), saveBaseline, 'nas-save', !valid)}
          {baseline && button(t('baseline.revert'), revertToBaseline, 'nas-revert')}
          {baseline && button(t('baseline.clear'), clearBaseline, 'nas-clear')}
        </View>
        {undo && button(t(`baseline.undo.${undo.action}`), undoBaselineAction, 'nas-undo')}
      </Card>
    </StayPut>
  )
}

function describe({ t, tb, driveSize }: Words, { config, result }: Baseline): string {
  const drives = countBySize(drivesIn(config.bays)).map(
    ([sizeTB, count]) => `${count}\u00a0×\u00a0${driveSize(sizeTB)}`,
  )
  return `${t('baseline.saved', { system: TOPIC_NAMES[config.system], usable: tb(result.usableTB) })}\n${drives.join(' + ')}`
}
