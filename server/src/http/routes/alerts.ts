import {
  alertEditSchema,
  alertFilterSchema,
  alertQuerySchema,
  deliveryEditSchema,
  deviceEventSchema,
} from '@homecam/protocol'
import { deleteAlert, markAlert, markAllRead } from '../../alerts/changes'
import { receiveEvent } from '../../alerts/events'
import { describeAlert, listAlerts } from '../../alerts/list'
import { announceChange } from '../../bus/bus'
import { describeDelivery, editDelivery } from '../../push/delivery'
import { readThumbnail } from '../../thumbnail-files'
import { route } from '../route'

export const alertRoutes = [
  route({
    method: 'post',
    path: '/device/events',
    access: 'device',
    body: deviceEventSchema,
    format: 'jsonWithPicture',
    throttle: 'events',
    handle: (context, { caller, body }) => receiveEvent(context, caller, body),
  }),
  route({
    method: 'get',
    path: '/alerts',
    access: 'user',
    query: alertQuerySchema,
    handle: (context, { caller, query }) => listAlerts(context, caller.userId, query),
  }),
  route({
    method: 'post',
    path: '/alerts/read',
    access: 'user',
    body: alertFilterSchema,
    handle: (context, { caller, body }) => markAllRead(context, caller.userId, body),
  }),
  route({
    method: 'get',
    path: '/alerts/:id',
    access: 'alertOwner',
    handle: (_, { caller }) => describeAlert(caller),
  }),
  route({
    method: 'patch',
    path: '/alerts/:id',
    access: 'alertOwner',
    body: alertEditSchema,
    handle: (context, { caller, body }) => markAlert(context, caller, body.read),
  }),
  route({
    method: 'delete',
    path: '/alerts/:id',
    access: 'alertOwner',
    handle: (context, { caller }) => deleteAlert(context, caller),
  }),
  route({
    method: 'get',
    path: '/alerts/:id/thumbnail',
    access: 'alertOwner',
    handle: (context, { caller }) => readThumbnail(context, caller.id),
  }),
  route({
    method: 'get',
    path: '/account/delivery',
    access: 'user',
    handle: (context, { caller }) => describeDelivery(context, caller.userId),
  }),
  route({
    method: 'patch',
    path: '/account/delivery',
    access: 'user',
    body: deliveryEditSchema,
    async handle(context, { caller, body }) {
      const delivery = await editDelivery(context, caller.userId, body)
      await announceChange(context.bus, caller.userId, 'delivery')
      return delivery
    },
  }),
]
