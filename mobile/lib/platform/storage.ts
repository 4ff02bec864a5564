import { createMMKV } from 'react-native-mmkv'

/** Outlives a sign-out: preferences and the captures under way. */
export const storage = createMMKV({ id: 'homecam' })

/** Copies of what the server holds, for use offline. Emptied at sign-out. */
export const cache = createMMKV({ id: 'homecam-cache' })

/** Apart from the app's caches, which a sign-out clears. */
export const galleryStorage = createMMKV({ id: 'gallery' })
