import {
  claimSchema,
  deviceEditSchema,
  heartbeatSchema,
  pairingRequestSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
} from '@homecam/protocol'
import { z } from 'zod'
import { refreshSession, signOut } from '../accounts/sessions'
import { signIn, signUp } from '../accounts/users'
import { changeDevice, describeDevice, listDevices } from '../devices/devices'
import { claimDevice, createPairingToken } from '../devices/pairing'
import { recordHeartbeat } from '../devices/presence'
import { removeDevice } from '../devices/removal'
import { readThumbnail, saveThumbnail } from '../devices/thumbnails'
import { route } from './route'

const jpegSchema = z.custom<Buffer>(
  (body) => Buffer.isBuffer(body) && body.toString('hex', 0, 3) === 'ffd8ff',
  'The body is not a JPEG'
)

export const routes = [
  route({
    method: 'get',
    path: '/health',
    access: 'anyone',
    handle: ({ openSignUp }) => ({ status: 'ok', signUp: openSignUp ? 'open' : 'invitation' }),
  }),
  route({
    method: 'post',
    path: '/auth/signup',
    access: 'anyone',
    body: signUpSchema,
    guessable: true,
    handle: (context, { body }) => signUp(context, body),
  }),
  route({
    method: 'post',
    path: '/auth/signin',
    access: 'anyone',
    body: signInSchema,
    guessable: true,
    handle: (context, { body }) => signIn(context, body),
  }),
  route({
    method: 'post',
    path: '/auth/refresh',
    access: 'anyone',
    body: refreshSchema,
    handle: (context, { body }) => refreshSession(context, body.refreshToken),
  }),
  route({
    method: 'post',
    path: '/auth/signout',
    access: 'anyone',
    body: refreshSchema,
    handle: (context, { body }) => signOut(context, body.refreshToken),
  }),
  route({
    method: 'get',
    path: '/devices',
    access: 'user',
    handle: (context, { caller }) => listDevices(context, caller.userId),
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
    handle: (context, { caller, body }) => changeDevice(context, caller.id, body),
  }),
  route({
    method: 'delete',
    path: '/devices/:id',
    access: 'owner',
    handle: (context, { caller }) => removeDevice(context, caller.id),
  }),
  route({
    method: 'get',
    path: '/devices/:id/thumbnail',
    access: 'owner',
    handle: (context, { caller }) => readThumbnail(context, caller.id),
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
    upload: true,
    handle: (context, { caller, body }) => saveThumbnail(context, caller.id, body),
  }),
]
