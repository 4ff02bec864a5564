import { useSegments } from 'expo-router'
import { useEffect } from 'react'
import { noteNavigation } from '@/lib/base/sentry'

export function NavigationTrail() {
  const route = `/${useSegments().join('/')}`
  useEffect(() => noteNavigation(route), [route])
  return null
}
