import type { Alert } from '@homecam/protocol'
import { readAgain } from '@/lib/base/api/changes'
import { request } from '@/lib/base/api/client'
import { confirmed } from '@/lib/base/api/confirmed'
import { saveOptimistically, type Edit } from '@/lib/base/api/optimistic'
import { describeError, isOutcomeUnknown, unlessGone } from '@/lib/base/api/request-error'
import { i18n } from '@/lib/base/i18n'
import { showToast } from '@/lib/base/toast'
import { isNewer, matches, type AlertFilter } from './listing'
import { changeInLists } from './lists'

interface Change {
  send(): Promise<unknown>
  edit: Edit<Alert[]>
  /** Asks the server, after a lost reply. */
  wasMade(): Promise<boolean>
  failure: 'notMarked' | 'notDeleted'
}

export const ALERT_EDITS = ['alerts']

export function markRead({ id }: Alert) {
  return save({
    send: () => request('editAlert', { id, body: { read: true } }),
    edit: markWhere((alert) => alert.id === id),
    wasMade: async () => (await unlessGone(request('getAlert', { id })))?.read ?? true,
    failure: 'notMarked',
  })
}

/** An alert that is newer than the `newest` on screen may have come after the marking. */
export async function markAllRead({ deviceId, type }: AlertFilter, newest: Alert | undefined) {
  const body = { deviceId, type }
  await save({
    send: () => request('markAlertsRead', { body }),
    edit: markWhere((alert) => matches(alert, body)),
    async wasMade() {
      const { items } = await request('listAlerts', { query: { ...body, unread: true } })
      return items.every((unread) => newest && isNewer(unread, newest))
    },
    failure: 'notMarked',
  })
  await readAgain('alerts')
}

export function deleteAlert({ id }: Alert) {
  return save({
    send: () => request('deleteAlert', { id }),
    edit: (alerts) => alerts.filter((alert) => alert.id !== id),
    wasMade: async () => !(await unlessGone(request('getAlert', { id }))),
    failure: 'notDeleted',
  })
}

function markWhere(isMeant: (alert: Alert) => boolean): Edit<Alert[]> {
  return (alerts) => alerts.map((alert) => (isMeant(alert) ? { ...alert, read: true } : alert))
}

async function save({ send, edit, wasMade, failure }: Change) {
  await saveOptimistically({
    mutationKey: ALERT_EDITS,
    edit,
    save: () => confirmed(() => unlessGone(send()), wasMade).then(() => changeInLists(edit)),
  }).catch((error: unknown) => {
    const cause = describeError(error)
    showToast(isOutcomeUnknown(error) ? cause : i18n.t(`alerts.${failure}`, { cause }))
  })
}
