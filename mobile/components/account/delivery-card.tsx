import BellRing from 'lucide-react-native/icons/bell-ring'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { CopyRow } from '@/components/ui/copy-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { useDelivery } from '@/lib/alerts/use-delivery'
import { DetailRow } from './detail-row'

export function DeliveryCard() {
  const { t } = useTranslation()
  const { delivery, error, refetch, change, isLocked } = useDelivery()
  const heading = { icon: BellRing, label: t('alerts.delivery.title') }
  if (!delivery) {
    return (
      <Card>
        <DetailRow
          {...heading}
          value={t(error || isLocked ? 'alerts.delivery.unknown' : 'common.loading')}>
          {error && (
            <Button
              variant="secondary"
              label={t('alerts.delivery.reload')}
              onPress={() => refetch()}
            />
          )}
        </DetailRow>
      </Card>
    )
  }

  const { email, ntfy, sendsMail, mailHold, ntfyServer, ntfyTopic } = delivery
  const isSet = ntfy || (email && sendsMail && (!mailHold || mailHold === 'codes'))
  const hold = mailHold ? t(`alerts.delivery.mailHold.${mailHold}`) : undefined
  return (
    <Card>
      <DetailRow {...heading} value={t(isSet ? 'alerts.delivery.set' : 'alerts.delivery.unset')}>
        <SwitchRow
          label={t('alerts.delivery.email')}
          hint={sendsMail ? hold : t('alerts.delivery.noMailServer')}
          value={email}
          disabled={isLocked}
          onChange={(email) => change({ email })}
        />
        {ntfyServer && (
          <SwitchRow
            label={t('alerts.delivery.ntfy')}
            value={ntfy}
            disabled={isLocked}
            onChange={(ntfy) => change({ ntfy })}
          />
        )}
        {ntfyServer && ntfyTopic && (
          <>
            <Text variant="caption">{t('alerts.delivery.subscribe')}</Text>
            <CopyRow label={t('alerts.delivery.server')} value={ntfyServer} />
            <CopyRow label={t('alerts.delivery.topic')} value={ntfyTopic} />
          </>
        )}
      </DetailRow>
    </Card>
  )
}
