import { createMMKV } from 'react-native-mmkv'

/** Apart from the app's caches, which a sign-out clears. */
export const galleryStorage = createMMKV({ id: 'gallery' })
