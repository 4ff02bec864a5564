import Gauge from 'lucide-react-native/icons/gauge'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import { useTranslation } from 'react-i18next'
import { KeepNotice } from '@/components/gallery/keep-notice'
import { Banner } from '@/components/ui/banner'
import { useLiveState } from '@/lib/live/screen/live-context'
import type { useDataNotice } from '@/lib/live/screen/use-data-notice'

export function Notices({ dataNotice }: { dataNotice: ReturnType<typeof useDataNotice> }) {
  const { t } = useTranslation()
  const steppedDown = useLiveState((state) => (state.phase === 'live' ? state.steppedDown : null))
  return (
    <>
      {dataNotice.shown && (
        <Banner
          icon={RadioTower}
          text={t('live.notices.mobileData')}
          action={{ label: t('live.controls.dismiss'), onPress: dataNotice.dismiss }}
        />
      )}
      {steppedDown && <Banner icon={Gauge} text={t(`live.notices.${steppedDown}`)} />}
      <KeepNotice />
    </>
  )
}
