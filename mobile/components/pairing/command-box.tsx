import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Section } from '@/components/live/section'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { copyText } from '@/lib/base/copy-text'
import { pairingCommand } from '@/lib/devices/pairing/command'
import type { PairingToken } from '@/lib/devices/pairing/token'

const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) }

export function CommandBox({ pairingToken }: { pairingToken: PairingToken }) {
  const { t } = useTranslation()
  const command = pairingCommand(pairingToken.server, pairingToken.deviceType, pairingToken.token)
  return (
    <Section title={t('devices.pairing.commandTitle')}>
      <Card className="bg-video p-3">
        <Text selectable className="text-[13px] leading-6 text-on-video" style={MONOSPACE}>
          {command.join(' \\\n')}
        </Text>
      </Card>
      <Button
        icon={Copy}
        label={t('devices.pairing.copyCommand')}
        onPress={() => copyText(command.join(' '))}
      />
      <Text variant="caption">{t('devices.pairing.sourceHint')}</Text>
    </Section>
  )
}
