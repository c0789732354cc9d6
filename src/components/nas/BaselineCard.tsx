import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import {
  clearBaseline,
  revertToBaseline,
  saveBaseline,
  useBaselineStore,
} from '@/stores/baselineStore'
import { nasSetup } from '@/stores/nasStore'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Card from '../ui/Card'

export default function BaselineCard(): ReactNode {
  const { t, tb } = useWords()
  const baseline = useBaselineStore()
  const valid = useStore(nasSetup, ({ result }) => result.valid)

  return (
    <Card title={t('baseline.title')}>
      <AppText testID="baseline" kind="note">
        {baseline
          ? t('baseline.saved', {
              system: TOPIC_NAMES[baseline.config.system],
              usable: tb(baseline.result.usableTB),
            })
          : t('baseline.hint')}
      </AppText>
      <View className="flex-row flex-wrap items-start gap-1.5">
        <Button
          kind="outlined"
          label={t('baseline.save')}
          disabled={!valid}
          onPress={saveBaseline}
          testID="nas-save"
        />
        {baseline && (
          <>
            <Button
              kind="outlined"
              label={t('baseline.revert')}
              onPress={revertToBaseline}
              testID="nas-revert"
            />
            <Button
              kind="outlined"
              label={t('baseline.clear')}
              onPress={clearBaseline}
              testID="nas-clear"
            />
          </>
        )}
      </View>
    </Card>
  )
}
