import { deviceSchema, type deviceEditSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { storeDevice } from './device-list'

export async function editDevice(id: string, body: z.infer<typeof deviceEditSchema>) {
  storeDevice(
    await request({ method: 'PATCH', path: `/devices/${id}`, body, read: json(deviceSchema) })
  )
}
