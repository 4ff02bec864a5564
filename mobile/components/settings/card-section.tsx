import type { Device } from '@homecam/protocol'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CardReach } from '@/components/playback/reach'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Text } from '@/components/ui/text'
import { showToast } from '@/lib/base/toast'
import { describeCard } from '@/lib/live/screen/facts'
import { cardFootage } from '@/lib/playback/card'
import { FootageError } from '@/lib/playback/footage'
import { SettingsSection } from './settings-section'

export function CardSection({ device, disabled }: { device: Device; disabled: boolean }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const formatting = useMutation({
    mutationFn: () => cardFootage(device).format(),
    onSuccess: () => showToast(t('card.formatted')),
  })
  const { error } = formatting
  const wasUnanswered = error instanceof FootageError && error.problem === 'device_silent'
  const isOnline = device.status === 'online'
  const hasCard = device.cardState !== 'none'

  return (
    <SettingsSection title={t('live.facts.card')}>
      <Text variant="label">{describeCard(device)}</Text>
      <Text variant="caption">
        {t(hasCard && !isOnline ? 'card.offline' : `card.hints.${device.cardState}`)}
      </Text>
      <CardReach device={device} />
      {hasCard && (
        <Button
          variant="secondary"
          label={t('card.format')}
          busy={formatting.isPending}
          disabled={disabled || !isOnline}
          onPress={() => setAsking(true)}
        />
      )}
      {error && <Banner text={t(wasUnanswered ? 'card.unanswered' : 'card.notFormatted')} />}
      <ConfirmDialog
        open={asking}
        title={t('card.question', { name: device.name })}
        message={t('card.warning')}
        confirmLabel={t('card.confirm')}
        onConfirm={() => formatting.mutate()}
        onClose={() => setAsking(false)}
      />
    </SettingsSection>
  )
}
