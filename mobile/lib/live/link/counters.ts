/** The receiver's running totals at one instant. */
export interface Counters {
  /** By `performance.now()`. */
  at: number
  width: number
  height: number
  bytes: number
  packets: number
  packetsLost: number
  framesDecoded: number
  /** Decoded or dropped. In a burst libwebrtc loses track of frames, and counts them as dropped. */
  framesDone: number
  framesReceived: number
  /** The time from a frame's first packet to its decoded picture, summed over all frames. */
  heldMs: number
  roundTripMs: number
  relayed: boolean
}

interface Entry extends Partial<Omit<RTCInboundRtpStreamStats, 'type'>> {
  type: string
  selectedCandidatePairId?: string
  selected?: boolean
  currentRoundTripTime?: number
  localCandidateId?: string
  remoteCandidateId?: string
  candidateType?: string
}

export function readCounters(report: RTCStatsReport): Counters {
  const entries: Entry[] = []
  report.forEach((entry: Entry) => entries.push(entry))
  const byId = (id?: string) => entries.find((entry) => entry.id === id)

  const video = entries.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'video')
  const transport = entries.find(({ type }) => type === 'transport')
  // Firefox marks the pair instead of naming it.
  const pair = byId(transport?.selectedCandidatePairId) ?? entries.find(({ selected }) => selected)
  const ends = [byId(pair?.localCandidateId), byId(pair?.remoteCandidateId)]
  return {
    at: performance.now(),
    width: video?.frameWidth ?? 0,
    height: video?.frameHeight ?? 0,
    bytes: video?.bytesReceived ?? 0,
    packets: video?.packetsReceived ?? 0,
    packetsLost: video?.packetsLost ?? 0,
    framesDecoded: video?.framesDecoded ?? 0,
    framesDone: (video?.framesDecoded ?? 0) + (video?.framesDropped ?? 0),
    framesReceived: video?.framesReceived ?? 0,
    heldMs: (video?.totalProcessingDelay ?? 0) * 1000,
    roundTripMs: (pair?.currentRoundTripTime ?? 0) * 1000,
    relayed: ends.some((end) => end?.candidateType === 'relay'),
  }
}
