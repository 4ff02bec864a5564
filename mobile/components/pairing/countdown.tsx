import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CountdownCircleTimer, type ColorHex } from 'react-native-countdown-circle-timer'
import { Text } from '@/components/ui/text'
import { formatDuration } from '@/lib/base/format'
import { useColors } from '@/lib/base/theme/use-colors'
import { PAIRING_WAIT_MS } from '@/lib/devices/pairing/token'
import { StepHeading } from './step-heading'

export function Countdown() {
  const { t } = useTranslation()
  const { accent, border } = useColors()
  return (
    <View className="flex-row items-center gap-4">
      <CountdownCircleTimer
        isPlaying
        duration={PAIRING_WAIT_MS / 1000}
        updateInterval={1}
        size={64}
        strokeWidth={5}
        colors={accent as ColorHex}
        trailColor={border as ColorHex}>
        {({ remainingTime }) => (
          <Text tabular role="timer" variant="label" maxFontSizeMultiplier={1.3}>
            {formatDuration(remainingTime * 1000)}
          </Text>
        )}
      </CountdownCircleTimer>
      <StepHeading minor step={4} title={t('devices.pairing.waiting')} />
    </View>
  )
}
