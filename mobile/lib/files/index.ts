export { files } from './store'
export type { OpenFile } from './types'
