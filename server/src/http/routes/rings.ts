import { pushTokenSchema, ringAnswerSchema } from '@homecam/protocol'
import { savePushToken } from '../../push/tokens'
import { answerRing } from '../../rings/ending'
import { route } from '../route'

export const ringRoutes = [
  route({
    method: 'post',
    path: '/devices/:id/answer',
    access: 'owner',
    body: ringAnswerSchema,
    handle: (context, { caller, body }) => answerRing(context, caller, body),
  }),
  route({
    method: 'post',
    path: '/push-tokens',
    access: 'user',
    body: pushTokenSchema,
    handle: (context, { caller, body }) => savePushToken(context, caller, body),
  }),
]
