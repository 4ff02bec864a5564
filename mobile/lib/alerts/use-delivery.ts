import type { Delivery } from '@homecam/protocol'
import { useIsMutating, useQuery } from '@tanstack/react-query'
import { request } from '@/lib/base/api/client'
import { confirmed, ifHolds } from '@/lib/base/api/confirmed'
import { saveOptimistically, useOptimistic } from '@/lib/base/api/optimistic'
import { queryClient } from '@/lib/base/api/query-client'
import { describeUnsaved } from '@/lib/base/api/request-error'
import { showToast } from '@/lib/base/toast'
import { useNetwork } from '@/lib/platform/network'

type Changes = Partial<Pick<Delivery, 'email' | 'ntfy'>>

const KEY = ['delivery']

export function useDelivery() {
  const offline = useNetwork((network) => network.offline)
  const { data, error, refetch } = useQuery({
    queryKey: KEY,
    queryFn: () => request('getDelivery'),
    enabled: !offline,
  })
  const delivery = useOptimistic(KEY, data)
  const isSaving = useIsMutating({ mutationKey: KEY }) > 0
  return { delivery, error, refetch, change, isLocked: offline || isSaving }
}

function change(body: Changes) {
  saveOptimistically<Delivery | undefined>({
    mutationKey: KEY,
    edit: (delivery) => delivery && { ...delivery, ...body },
    async save() {
      const saved = await confirmed(
        () => request('editDelivery', { body }),
        async () => ifHolds(await request('getDelivery'), body)
      )
      queryClient.setQueryData(KEY, saved)
    },
  }).catch((error: unknown) => showToast(describeUnsaved(error)))
}
