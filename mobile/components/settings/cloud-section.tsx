import { planChoiceSchema, type CloudPlan, type PlanChoice } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CloudReach } from '@/components/playback/reach'
import { Banner } from '@/components/ui/banner'
import { Chip } from '@/components/ui/chip'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { describeError } from '@/lib/base/api/request-error'
import { formatBytes } from '@/lib/base/format'
import { planQuery, savePlan } from '@/lib/devices/settings/settings'
import { useInstantSave } from '@/lib/devices/settings/use-instant-save'
import { SettingsSection } from './settings-section'

const RETENTIONS = [...planChoiceSchema.shape.retentionDays.values]
const SHORTER = RETENTIONS[0]!

export function CloudSection({ deviceId, disabled }: { deviceId: string; disabled: boolean }) {
  const { t } = useTranslation()
  const { data, error, refetch } = useQuery({ ...planQuery(deviceId), enabled: !disabled })
  if (data) return <PlanControls plan={data} disabled={disabled} />
  if (!error || disabled) return null
  return (
    <Banner
      text={t('cloud.notLoaded', { cause: describeError(error) })}
      action={{ label: t('common.retry'), onPress: () => refetch() }}
    />
  )
}

function PlanControls({ plan, disabled }: { plan: CloudPlan; disabled: boolean }) {
  const { t } = useTranslation()
  const { values, change, failure } = useInstantSave(plan, (changes) =>
    savePlan(plan.deviceId, changes)
  )
  const [asking, setAsking] = useState(false)
  const sizes = { used: formatBytes(plan.usedBytes), quota: formatBytes(plan.quotaBytes) }

  function keepFor(retentionDays: PlanChoice['retentionDays']) {
    if (retentionDays < values.retentionDays) setAsking(true)
    else change({ retentionDays })
  }

  return (
    <SettingsSection title={t('cloud.title')} failure={failure}>
      <SwitchRow
        label={t('cloud.active')}
        hint={t(values.active ? 'cloud.onHint' : 'cloud.offHint')}
        value={values.active}
        disabled={disabled}
        onChange={(active) => change({ active })}
      />
      <View>
        <Text>{t('cloud.keep')}</Text>
        <Text variant="caption">{t('cloud.keepHint')}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {RETENTIONS.map((retentionDays) => (
          <Chip
            key={retentionDays}
            label={t('cloud.days', { days: retentionDays })}
            selected={values.retentionDays === retentionDays}
            disabled={disabled}
            className="grow px-2"
            onPress={() => keepFor(retentionDays)}
          />
        ))}
      </View>
      <CloudReach plan={plan} />
      <Text variant="caption">{t('cloud.usage', sizes)}</Text>
      <ConfirmDialog
        open={asking}
        title={t('cloud.shorten.question', { days: SHORTER })}
        message={t('cloud.shorten.warning', { days: SHORTER })}
        confirmLabel={t('cloud.shorten.confirm')}
        onConfirm={() => change({ retentionDays: SHORTER })}
        onClose={() => setAsking(false)}
      />
    </SettingsSection>
  )
}
