import {
  claimSchema,
  deviceEditSchema,
  erasureRequestSchema,
  heartbeatSchema,
  pairingRequestSchema,
  removalQuerySchema,
  settingsSaveSchema,
  standingRequestSchema,
  standInRequestSchema,
} from '@homecam/protocol'
import { z } from 'zod'
import { describeSettings, editDevice, listTimeZones, saveSettings } from '../../devices/config'
import { describeDevice, listDevices } from '../../devices/devices'
import { erasuresOf, standingOf } from '../../devices/farewells'
import { claimDevice, claimWithStandIn, createPairingToken } from '../../devices/pairing'
import { recordHeartbeat } from '../../devices/presence'
import { removeDevice } from '../../devices/removal'
import { saveThumbnail } from '../../devices/thumbnails'
import { readThumbnail } from '../../thumbnail-files'
import { route } from '../route'

const jpegSchema = z.custom<Buffer>(
  (body) => Buffer.isBuffer(body) && body.toString('hex', 0, 3) === 'ffd8ff',
  'The body is not a JPEG'
)

export const deviceRoutes = [
  route({
    method: 'get',
    path: '/devices',
    access: 'user',
    query: z.object({ withRemoved: z.stringbool().optional() }),
    handle: (context, { caller, query }) => listDevices(context, caller.userId, query.withRemoved),
  }),
  route({
    method: 'get',
    path: '/time-zones',
    access: 'user',
    handle: listTimeZones,
  }),
  route({
    method: 'post',
    path: '/devices/pairing-token',
    access: 'user',
    body: pairingRequestSchema,
    handle: (context, { caller, body }) => createPairingToken(context, caller.userId, body),
  }),
  route({
    method: 'get',
    path: '/devices/:id',
    access: 'owner',
    handle: (_, { caller }) => describeDevice(caller),
  }),
  route({
    method: 'patch',
    path: '/devices/:id',
    access: 'owner',
    body: deviceEditSchema,
    handle: (context, { caller, body }) => editDevice(context, caller, body),
  }),
  route({
    method: 'delete',
    path: '/devices/:id',
    access: 'owner',
    query: removalQuerySchema,
    handle: (context, { caller, query }) => removeDevice(context, caller.id, query.erase),
  }),
  route({
    method: 'post',
    path: '/erasures/status',
    access: 'anyone',
    body: erasureRequestSchema,
    handle: (context, { body }) => erasuresOf(context, body.deviceIds),
  }),
  route({
    method: 'get',
    path: '/devices/:id/thumbnail',
    access: 'owner',
    handle: (context, { caller }) => readThumbnail(context, caller.id),
  }),
  route({
    method: 'get',
    path: '/devices/:id/settings',
    access: 'owner',
    handle: (_, { caller }) => describeSettings(caller),
  }),
  route({
    method: 'put',
    path: '/devices/:id/settings',
    access: 'owner',
    body: settingsSaveSchema,
    handle: (context, { caller, body }) => saveSettings(context, caller, body),
  }),
  route({
    method: 'post',
    path: '/demo/stand-in',
    access: 'user',
    body: standInRequestSchema,
    handle: (context, { body }) => claimWithStandIn(context, body),
  }),
  route({
    method: 'post',
    path: '/device/claim',
    access: 'anyone',
    body: claimSchema,
    handle: (context, { body }) => claimDevice(context, body),
  }),
  route({
    method: 'post',
    path: '/device/standing',
    access: 'anyone',
    body: standingRequestSchema,
    handle: (context, { body }) => standingOf(context, body),
  }),
  route({
    method: 'post',
    path: '/device/heartbeat',
    access: 'device',
    body: heartbeatSchema,
    handle: (context, { caller, body }) => recordHeartbeat(context, caller, body),
  }),
  route({
    method: 'put',
    path: '/device/thumbnail',
    access: 'device',
    body: jpegSchema,
    format: 'jpeg',
    throttle: 'thumbnails',
    handle: (context, { caller, body }) => saveThumbnail(context, caller.id, body),
  }),
]
