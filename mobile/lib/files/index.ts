export { files } from './store'
export type { FileStore, OpenFile } from './types'
