import { useEffect, useState } from 'react'
import { files } from './index'

interface Located {
  name: string
  uri?: string
  missing?: boolean
}

/** Never gives another name's address, which a recycled tile would flash. */
export function useFileUri(name: string | null, mimeType: string): Omit<Located, 'name'> {
  const [located, setLocated] = useState<Located>()

  useEffect(() => {
    if (name === null) return
    let current = true
    const release = files.locate(name, mimeType).then(
      ({ uri, release }) => {
        if (current) setLocated({ name, uri })
        return release
      },
      () => {
        if (current) setLocated({ name, missing: true })
      }
    )
    return () => {
      current = false
      setLocated(undefined)
      void release.then((run) => run?.())
    }
  }, [name, mimeType])

  return located?.name === name ? located : {}
}
