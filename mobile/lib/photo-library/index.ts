export { photoLibrary } from './photo-library'
