import type { z } from 'zod'
import {
  alertEditSchema,
  alertFilterSchema,
  alertListSchema,
  alertQuerySchema,
  alertSchema,
  deliveryEditSchema,
  deliverySchema,
  deviceEventSchema,
  eventReplySchema,
} from './alerts'
import {
  claimReplySchema,
  claimSchema,
  codeRequestSchema,
  codeVerifySchema,
  deviceEditSchema,
  deviceListSchema,
  deviceQuerySchema,
  healthSchema,
  heartbeatSchema,
  pairingRequestSchema,
  pairingTokenSchema,
  profileEditSchema,
  refreshSchema,
  resetSchema,
  sessionSchema,
  signInSchema,
  signInStatusSchema,
  signUpSchema,
  standInRequestSchema,
  userSchema,
} from './api'
import {
  clipDownloadSchema,
  clipListSchema,
  clipQuerySchema,
  clipReceiptSchema,
  clipTicketSchema,
  clipUploadSchema,
  cloudPlanSchema,
  planEditSchema,
} from './clips'
import { deviceSchema, timeZoneListSchema } from './device'
import { pushTokenSchema } from './push'
import {
  accountRemovalSchema,
  erasureRequestSchema,
  erasuresSchema,
  removalQuerySchema,
  standingRequestSchema,
  standingSchema,
} from './removal'
import { ringAnswerSchema } from './rings'
import { detectionSettingsSchema, settingsSaveSchema } from './settings'

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  /**
   * A `user` shows an access token, and a `device` its secret. An owner is the user who owns the
   * device, alert or clip that `:id` names.
   */
  access: 'anyone' | 'user' | 'owner' | 'alertOwner' | 'clipOwner' | 'device'
  query?: z.ZodType
  body?: z.ZodType
  /** Bytes in place of a JSON body. */
  upload?: 'jpeg' | 'clip'
  /** With neither this nor `download`, the reply is an empty 204. */
  reply?: z.ZodType
  /** Bytes in place of a JSON reply. */
  download?: 'jpeg' | 'clip'
}

/** The whole HTTP API. The server mounts it, and every client calls it by these names. */
export const endpoints = {
  health: { method: 'GET', path: '/health', access: 'anyone', reply: healthSchema },
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    access: 'anyone',
    body: signUpSchema,
    reply: sessionSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    access: 'anyone',
    body: signInSchema,
    reply: sessionSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'anyone',
    body: refreshSchema,
    reply: sessionSchema,
  },
  signOut: { method: 'POST', path: '/auth/signout', access: 'anyone', body: refreshSchema },
  signInStatus: {
    method: 'POST',
    path: '/auth/status',
    access: 'anyone',
    body: refreshSchema,
    reply: signInStatusSchema,
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code/request',
    access: 'anyone',
    body: codeRequestSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/code/verify',
    access: 'anyone',
    body: codeVerifySchema,
    reply: sessionSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'anyone',
    body: resetSchema,
    reply: sessionSchema,
  },
  getAccount: { method: 'GET', path: '/account', access: 'user', reply: userSchema },
  editAccount: {
    method: 'PATCH',
    path: '/account',
    access: 'user',
    body: profileEditSchema,
    reply: userSchema,
  },
  deleteAccount: { method: 'DELETE', path: '/account', access: 'user', body: accountRemovalSchema },

  listDevices: {
    method: 'GET',
    path: '/devices',
    access: 'user',
    query: deviceQuerySchema,
    reply: deviceListSchema,
  },
  listTimeZones: { method: 'GET', path: '/time-zones', access: 'user', reply: timeZoneListSchema },
  createPairingToken: {
    method: 'POST',
    path: '/devices/pairing-token',
    access: 'user',
    body: pairingRequestSchema,
    reply: pairingTokenSchema,
  },
  getDevice: { method: 'GET', path: '/devices/:id', access: 'owner', reply: deviceSchema },
  editDevice: {
    method: 'PATCH',
    path: '/devices/:id',
    access: 'owner',
    body: deviceEditSchema,
    reply: deviceSchema,
  },
  removeDevice: {
    method: 'DELETE',
    path: '/devices/:id',
    access: 'owner',
    query: removalQuerySchema,
  },
  erasureStatus: {
    method: 'POST',
    path: '/erasures/status',
    access: 'anyone',
    body: erasureRequestSchema,
    reply: erasuresSchema,
  },
  getDeviceThumbnail: {
    method: 'GET',
    path: '/devices/:id/thumbnail',
    access: 'owner',
    download: 'jpeg',
  },
  getSettings: {
    method: 'GET',
    path: '/devices/:id/settings',
    access: 'owner',
    reply: detectionSettingsSchema,
  },
  saveSettings: {
    method: 'PUT',
    path: '/devices/:id/settings',
    access: 'owner',
    body: settingsSaveSchema,
    reply: detectionSettingsSchema,
  },
  pairStandIn: {
    method: 'POST',
    path: '/demo/stand-in',
    access: 'user',
    body: standInRequestSchema,
  },
  claimDevice: {
    method: 'POST',
    path: '/device/claim',
    access: 'anyone',
    body: claimSchema,
    reply: claimReplySchema,
  },
  deviceStanding: {
    method: 'POST',
    path: '/device/standing',
    access: 'anyone',
    body: standingRequestSchema,
    reply: standingSchema,
  },
  sendHeartbeat: {
    method: 'POST',
    path: '/device/heartbeat',
    access: 'device',
    body: heartbeatSchema,
  },
  uploadThumbnail: { method: 'PUT', path: '/device/thumbnail', access: 'device', upload: 'jpeg' },

  sendEvent: {
    method: 'POST',
    path: '/device/events',
    access: 'device',
    body: deviceEventSchema,
    reply: eventReplySchema,
  },
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    access: 'user',
    query: alertQuerySchema,
    reply: alertListSchema,
  },
  markAlertsRead: { method: 'POST', path: '/alerts/read', access: 'user', body: alertFilterSchema },
  getAlert: { method: 'GET', path: '/alerts/:id', access: 'alertOwner', reply: alertSchema },
  editAlert: {
    method: 'PATCH',
    path: '/alerts/:id',
    access: 'alertOwner',
    body: alertEditSchema,
    reply: alertSchema,
  },
  deleteAlert: { method: 'DELETE', path: '/alerts/:id', access: 'alertOwner' },
  getAlertThumbnail: {
    method: 'GET',
    path: '/alerts/:id/thumbnail',
    access: 'alertOwner',
    download: 'jpeg',
  },
  getDelivery: { method: 'GET', path: '/account/delivery', access: 'user', reply: deliverySchema },
  editDelivery: {
    method: 'PATCH',
    path: '/account/delivery',
    access: 'user',
    body: deliveryEditSchema,
    reply: deliverySchema,
  },

  answerRing: {
    method: 'POST',
    path: '/devices/:id/answer',
    access: 'owner',
    body: ringAnswerSchema,
  },
  savePushToken: { method: 'POST', path: '/push-tokens', access: 'user', body: pushTokenSchema },

  getCloudPlan: {
    method: 'GET',
    path: '/devices/:id/cloud-plan',
    access: 'owner',
    reply: cloudPlanSchema,
  },
  editCloudPlan: {
    method: 'PATCH',
    path: '/devices/:id/cloud-plan',
    access: 'owner',
    body: planEditSchema,
    reply: cloudPlanSchema,
  },
  uploadClip: {
    method: 'POST',
    path: '/device/clips',
    access: 'device',
    query: clipUploadSchema,
    upload: 'clip',
    reply: clipReceiptSchema,
  },
  listClips: {
    method: 'GET',
    path: '/devices/:id/clips',
    access: 'owner',
    query: clipQuerySchema,
    reply: clipListSchema,
  },
  getClipDownload: {
    method: 'GET',
    path: '/clips/:id/download',
    access: 'clipOwner',
    reply: clipDownloadSchema,
  },
  getClipFile: {
    method: 'GET',
    path: '/clip-file',
    access: 'anyone',
    query: clipTicketSchema,
    download: 'clip',
  },
} as const satisfies Record<string, Endpoint>

export type Endpoints = typeof endpoints
export type EndpointName = keyof Endpoints

/** What a client gives: `id`, `query` and `body`, as far as the endpoint has them. */
export type EndpointInput<Name extends EndpointName> = Target<Endpoints[Name]> &
  Body<Endpoints[Name]>

/** For a client's rest parameter, so that an input with nothing required can be left out. */
export type EndpointArgs<Name extends EndpointName, Extra = unknown> = Args<
  EndpointInput<Name> & Extra
>

export type EndpointReply<Name extends EndpointName, Bytes = Uint8Array> = Reply<
  Endpoints[Name],
  Bytes
>

/** The path and query of a call, encoded. A value that is undefined is left out. */
export function endpointPath<Name extends EndpointName>(
  name: Name,
  ...args: Args<Target<Endpoints[Name]>>
) {
  return endpointRequest(name, args[0]).path
}

/** What a client needs to make a call whose input it has typed with `EndpointArgs`. */
export function endpointRequest(name: EndpointName, input: unknown = {}) {
  const { method, path, reply, download }: Endpoint = endpoints[name]
  const { id = '', query = {}, body } = input as { id?: string; query?: object; body?: unknown }
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&')
  const filled = path.replace(':id', encodeURIComponent(id))
  return { method, path: search ? `${filled}?${search}` : filled, body, reply, download }
}

type Args<Input> = object extends Input ? [input?: Input] : [input: Input]
type Target<E> = (E extends { path: `${string}:id${string}` } ? { id: string } : unknown) &
  (E extends { query: infer Schema }
    ? Query<QueryValues<z.input<Schema>, z.output<Schema>>>
    : unknown)
type Query<Values> = object extends Values ? { query?: Values } : { query: Values }
/** Numbers and booleans as the server will read them, and not as the text that travels. */
type QueryValues<Sent, Read> = { [Key in keyof Sent]: Read[Key & keyof Read] }
type Body<E> = E extends { body: infer Schema }
  ? { body: z.input<Schema> }
  : E extends { upload: infer Kind }
    ? { body: Kind extends 'jpeg' ? Uint8Array : AsyncIterable<Uint8Array> }
    : unknown
type Reply<E, Bytes> = E extends { reply: infer Schema }
  ? z.output<Schema>
  : E extends { download: string }
    ? Bytes
    : void
