import { useEffect, useMemo, type ReactElement } from 'react'
import { LongList } from '@/components/ui/long-list'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { listRows } from '@/lib/alerts/listing'
import type { useAlertList } from '@/lib/alerts/use-alert-list'
import { useNow } from '@/lib/base/use-now'
import { dayLabel } from '@/lib/gallery/describe'
import { AlertRow } from './alert-row'

const DAY_LABEL_REFRESH_MS = 60_000
const FULL_SCREEN_ROWS = 20

interface Props {
  list: ReturnType<typeof useAlertList>
  readOnly: boolean
  empty: ReactElement
}

export function AlertList({ list, readOnly, empty }: Props) {
  const { alerts, error, isComplete, loadMore } = list
  const rows = useMemo(() => listRows(alerts), [alerts])
  const expectsMore = rows.length > 0 && !isComplete && !error && !readOnly
  // Reading and deleting can leave too few rows to scroll to the end.
  useEffect(() => {
    if (rows.length < FULL_SCREEN_ROWS) loadMore()
  })

  return (
    <LongList
      testID="alert-list"
      data={rows}
      renderItem={({ item: row }) =>
        'day' in row ? <Day day={row.day} /> : <AlertRow alert={row.alert} readOnly={readOnly} />
      }
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('day' in row ? 'day' : 'alert')}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListEmptyComponent={empty}
      ListFooterComponent={expectsMore ? <Spinner className="py-4" /> : null}
    />
  )
}

function Day({ day }: { day: number }) {
  return (
    <Text role="heading" className="px-4 pb-1 pt-4 font-semibold">
      {dayLabel(day, useNow(DAY_LABEL_REFRESH_MS))}
    </Text>
  )
}
