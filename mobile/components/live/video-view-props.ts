import type { LiveState } from '@/lib/live'

export type VideoViewProps = Pick<LiveState, 'picture' | 'muted' | 'turn'>
