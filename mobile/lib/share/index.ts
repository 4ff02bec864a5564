export { shareMedia } from './share-media'
