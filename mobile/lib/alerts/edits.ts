import type { Alert } from '@homecam/protocol'
import { create } from 'zustand'
import { request } from '@/lib/api/client'
import { ignoreReply, type Call } from '@/lib/api/http'
import { describeError, RequestError } from '@/lib/api/request-error'
import { i18n } from '@/lib/i18n'
import { showToast } from '@/lib/toast'
import type { AlertFilter } from './api'
import { matches } from './listing'
import { changeInLists, reloadAlerts } from './lists'

type Edit = (alerts: Alert[]) => Alert[]

/** Shown over the lists until the server has answered, so one that fails is simply dropped. */
export const usePendingEdits = create<{ edits: Edit[] }>(() => ({ edits: [] }))

export function markRead({ id }: Alert) {
  const call = { method: 'PATCH', path: `/alerts/${id}`, body: { read: true } } as const
  return save(
    call,
    'notMarked',
    markWhere((alert) => alert.id === id)
  )
}

export async function markAllRead({ deviceId, type }: AlertFilter) {
  const body = { deviceId, type }
  const call = { method: 'POST', path: '/alerts/read', body } as const
  await save(
    call,
    'notMarked',
    markWhere((alert) => matches(alert, body))
  )
  // One that came meanwhile is still unread.
  await reloadAlerts()
}

export function deleteAlert({ id }: Alert) {
  const call = { method: 'DELETE', path: `/alerts/${id}` } as const
  return save(call, 'notDeleted', (alerts) => alerts.filter((alert) => alert.id !== id))
}

function markWhere(isMeant: (alert: Alert) => boolean): Edit {
  return (alerts) => alerts.map((alert) => (isMeant(alert) ? { ...alert, read: true } : alert))
}

async function save(
  call: Omit<Call<void>, 'read'>,
  failure: 'notMarked' | 'notDeleted',
  edit: Edit
) {
  usePendingEdits.setState(({ edits }) => ({ edits: [...edits, edit] }))
  try {
    await request({ ...call, read: ignoreReply })
    changeInLists(edit)
  } catch (error) {
    const isGone = error instanceof RequestError && error.status === 404
    if (isGone) await reloadAlerts()
    else showToast(i18n.t(`alerts.${failure}`, { cause: describeError(error) }))
  }
  usePendingEdits.setState(({ edits }) => ({ edits: edits.filter((other) => other !== edit) }))
}
