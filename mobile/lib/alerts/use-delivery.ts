import { deliverySchema, type Delivery } from '@homecam/protocol'
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query'
import { json, request } from '@/lib/base/api/client'
import { confirmed, ifHolds } from '@/lib/base/api/confirmed'
import { queryClient } from '@/lib/base/api/query-client'
import { describeUnsaved } from '@/lib/base/api/request-error'
import { showToast } from '@/lib/base/toast'
import { useNetwork } from '@/lib/platform/network'

const CALL = { path: '/account/delivery', read: json(deliverySchema) }
const deliveryQuery = queryOptions({ queryKey: ['delivery'], queryFn: () => request(CALL) })

export function useDelivery() {
  const offline = useNetwork((network) => network.offline)
  const { data, error, refetch } = useQuery({ ...deliveryQuery, enabled: !offline })
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (body: Partial<Pick<Delivery, 'email' | 'ntfy'>>) =>
      confirmed(
        () => request({ ...CALL, method: 'PATCH', body }),
        async () => ifHolds(await request(CALL), body)
      ),
    onSuccess: (saved) => queryClient.setQueryData(deliveryQuery.queryKey, saved),
    onError: (error) => showToast(describeUnsaved(error)),
  })
  const delivery = data && { ...data, ...(isPending && variables) }
  return { delivery, error, refetch, change: mutate, isLocked: offline || isPending }
}
