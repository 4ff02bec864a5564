import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { useStayAwake } from '@/lib/platform/display/use-stay-awake'

const MAX_SIZE = 388
const MARGINS = 32
const BARS = 96
/** Readers need four modules of white around the code, and our smallest has 33 across. */
const QUIET_SHARE = 4 / 33

/** Black on white in both themes, because not every reader takes an inverted code. */
export function QrCode({ text }: { text: string }) {
  const { t } = useTranslation()
  useStayAwake()
  const { width, height } = useWindowDimensions()
  const size = Math.min(MAX_SIZE, width - MARGINS, height - BARS)
  return (
    <View
      accessible
      role="img"
      aria-label={t('devices.pairing.code')}
      className="self-center overflow-hidden rounded-lg">
      <QRCode value={text} size={size} quietZone={size * QUIET_SHARE} />
    </View>
  )
}
