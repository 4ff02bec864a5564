import { router } from 'expo-router'

/** A screen opened by a link has nothing behind it, and leads to Device List. */
export function goBack() {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
