import { clipQuerySchema, clipUploadSchema, planChoiceSchema } from '@homecam/protocol'
import type { Request } from 'express'
import { z } from 'zod'
import { CLIP_FILE_PATH, grantDownload, readClipFile } from '../../clips/download'
import { listClips } from '../../clips/list'
import { describePlan } from '../../clips/plan'
import { receiveClip } from '../../clips/upload'
import { editPlan } from '../../devices/config'
import { route } from '../route'

const planEditSchema = planChoiceSchema
  .partial()
  .refine((edit) => Object.keys(edit).length > 0, 'Give active or retentionDays')

export const clipRoutes = [
  route({
    method: 'get',
    path: '/devices/:id/cloud-plan',
    access: 'owner',
    handle: (context, { caller }) => describePlan(context, caller),
  }),
  route({
    method: 'patch',
    path: '/devices/:id/cloud-plan',
    access: 'owner',
    body: planEditSchema,
    handle: (context, { caller, body }) => editPlan(context, caller, body),
  }),
  route({
    method: 'post',
    path: '/device/clips',
    access: 'device',
    query: clipUploadSchema,
    format: 'stream',
    throttle: 'uploads',
    handle: (context, { caller, query, request }) => receiveClip(context, caller, query, request),
  }),
  route({
    method: 'get',
    path: '/devices/:id/clips',
    access: 'owner',
    query: clipQuerySchema,
    handle: (context, { caller, query }) => listClips(context, caller, query),
  }),
  route({
    method: 'get',
    path: '/clips/:id/download',
    access: 'clipOwner',
    handle: (context, { caller, request }) => grantDownload(context, caller, originOf(request)),
  }),
  route({
    method: 'get',
    path: CLIP_FILE_PATH,
    access: 'anyone',
    query: z.object({ ticket: z.string().max(1000) }),
    handle: (context, { query }) => readClipFile(context, query.ticket),
  }),
]

/** The address as the caller used it. Only the caller is told, so a forged header misleads nobody. */
function originOf(request: Request) {
  const isSecure = request.secure || /^https\b/i.test(request.get('X-Forwarded-Proto') ?? '')
  return `${isSecure ? 'https' : 'http'}://${request.host}`
}
