import { useEffect } from 'react'
import type { UseKeys } from './use-keys'

export const useKeys: UseKeys = (actions) => {
  useEffect(() => {
    const onKey = (event: KeyboardEvent) => {
      const action = actions[event.key]
      const taken = event.defaultPrevented || event.altKey || event.ctrlKey || event.metaKey
      if (!action || taken || document.querySelector('[role="dialog"]')) return
      event.preventDefault()
      action()
    }
    window.addEventListener('keydown', onKey)
    return () => window.removeEventListener('keydown', onKey)
  }, [actions])
}
