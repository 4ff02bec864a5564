import type { CloudPlan, Device } from '@homecam/protocol'
import { Banner } from '@/components/ui/banner'
import { Text } from '@/components/ui/text'
import { useNow } from '@/lib/base/use-now'
import { cardReach, cloudReach, type Reach } from '@/lib/playback/labels'
import type { Playback } from '@/lib/playback/use-playback'

const RENEW_MS = 10_000

export function CloudReach({ plan }: { plan: CloudPlan }) {
  return <ReachLines {...cloudReach(plan, useNow(RENEW_MS))} />
}

export function CardReach({ device }: { device: Device }) {
  return <ReachLines {...cardReach(device, useNow(RENEW_MS))} />
}

export function SourceReach({ playback: { source, device, plan } }: { playback: Playback }) {
  if (source === 'card') return <CardReach device={device} />
  return plan && <CloudReach plan={plan} />
}

function ReachLines({ backTo, shortfall }: Reach) {
  return (
    <>
      {backTo && <Text className="text-sm">{backTo}</Text>}
      {shortfall && <Banner text={shortfall} />}
    </>
  )
}
