import { REQUEST_TIMEOUT_MS, UserError } from '@homecam/protocol'
import { AbortError } from 'p-retry'
import type { Notice } from './notice'

const PRIORITY = { default: 3, highest: 5 }

export interface NtfyOptions {
  ntfyUrl?: string
  ntfyToken?: string
}

export function openNtfy({ ntfyUrl, ntfyToken }: NtfyOptions) {
  const token = ntfyToken?.trim()
  if (token && !ntfyUrl) throw new UserError('--ntfy-token needs --ntfy-url.')
  if (token && !/^[!-~]+$/.test(token)) throw new UserError('--ntfy-token is not an access token.')
  if (!ntfyUrl) return undefined

  /** As JSON, which ntfy takes only at its root, so that no text has to fit in a header. */
  return async (topic: string, { title, lines, link, isUrgent }: Notice, stop: AbortSignal) => {
    const priority = isUrgent ? PRIORITY.highest : PRIORITY.default
    const response = await fetch(`${ntfyUrl}/`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ topic, title, message: lines.join('\n'), click: link, priority }),
      redirect: 'manual',
      signal: AbortSignal.any([stop, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
    })
    await response.body?.cancel()
    if (response.ok) return
    const problem = `ntfy answered ${response.status}`
    const mayPass = response.status === 429 || response.status >= 500
    throw mayPass ? new Error(problem) : new AbortError(problem)
  }
}
