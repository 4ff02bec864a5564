export { cloudFootage } from './footage'
