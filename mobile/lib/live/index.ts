export { fileLine, runLinks, usePreconnect } from './link/links'
export { useLiveView } from './live-view'
export type * from './types'
