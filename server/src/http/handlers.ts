import type { Readable } from 'node:stream'
import type { EndpointName, EndpointReply, Endpoints } from '@homecam/protocol'
import type { Request } from 'express'
import type { z } from 'zod'
import { withStoredAddress } from '../accounts/address'
import { requestCode, resetPassword, signInWithCode } from '../accounts/mail-codes'
import { describeUser, editProfile } from '../accounts/profile'
import { refreshSession, sessionStatus, signOut } from '../accounts/sessions'
import { requireUser, signIn, signUp } from '../accounts/users'
import { deleteAlert, markAlert, markAllRead } from '../alerts/changes'
import { describeAlert, listAlerts, type NamedAlert } from '../alerts/list'
import { grantDownload, readClipFile } from '../clips/download'
import { listClips } from '../clips/list'
import { receiveClip } from '../clips/upload'
import type { Context } from '../context'
import type { ClipRow, DeviceRow, SessionRow } from '../database/tables'
import { describePlan } from '../devices/cloud-plan'
import {
  describeSettings,
  editDevice,
  editPlan,
  listTimeZones,
  saveSettings,
} from '../devices/config'
import { describeDevice, listDevices } from '../devices/devices'
import { claimDevice, claimWithStandIn, createPairingToken } from '../devices/pairing'
import { readThumbnail, saveThumbnail } from '../devices/thumbnails'
import { erasuresOf, standingOf } from '../devices/tombstones'
import { describeDelivery, editDelivery } from '../push/delivery'
import { savePushToken } from '../push/push'
import { deleteAccount } from '../removal/account'
import { removeDevice } from '../removal/device'
import { receiveEvent } from '../reports/events'
import { recordHeartbeat } from '../reports/heartbeats'
import { answerRing } from '../rings/ending'

/** What a handler learns from each kind of access. */
interface Callers {
  anyone: undefined
  user: SessionRow
  owner: DeviceRow
  alertOwner: NamedAlert
  clipOwner: ClipRow
  device: DeviceRow
}

/** A request whose caller and input have been checked. An uploaded clip is read from `request`. */
interface Call<E extends Endpoints[EndpointName]> {
  caller: Callers[E['access']]
  query: E extends { query: infer Schema } ? z.output<Schema> : undefined
  body: E extends { body: infer Schema }
    ? z.output<Schema>
    : E extends { upload: 'jpeg' }
      ? Buffer
      : undefined
  request: Request
}

type Reply<Name extends EndpointName> = EndpointReply<Name, Buffer | Readable>
type Handlers = {
  [Name in EndpointName]: (
    context: Context,
    call: Call<Endpoints[Name]>
  ) => Reply<Name> | Promise<Reply<Name>>
}

export const handlers: Handlers = {
  health: ({ openSignUp, forwarder, pairStandIn }) => ({
    status: 'ok',
    signUp: openSignUp ? 'open' : 'invitation',
    mail: forwarder.sendsMail ? 'smtp' : 'outbox',
    demo: pairStandIn && true,
  }),
  signUp: (context, { body }) => signUp(context, withStoredAddress(body)),
  signIn: (context, { body }) => signIn(context, withStoredAddress(body)),
  refreshSession: (context, { body }) => refreshSession(context, body.refreshToken),
  signOut: (context, { body }) => signOut(context, body.refreshToken),
  signInStatus: (context, { body }) => sessionStatus(context, body.refreshToken),
  requestCode: (context, { body }) => requestCode(context, withStoredAddress(body)),
  verifyCode: (context, { body }) => signInWithCode(context, withStoredAddress(body)),
  resetPassword: (context, { body }) => resetPassword(context, withStoredAddress(body)),
  getAccount: async (context, { caller }) =>
    describeUser(await requireUser(context, caller.userId)),
  editAccount: (context, { caller, body }) => editProfile(context, caller.userId, body),
  deleteAccount: (context, { caller, body }) => deleteAccount(context, caller.userId, body),

  listDevices: (context, { caller, query }) =>
    listDevices(context, caller.userId, query.withRemoved),
  listTimeZones,
  createPairingToken: (context, { caller, body }) =>
    createPairingToken(context, caller.userId, body),
  getDevice: (_, { caller }) => describeDevice(caller),
  editDevice: (context, { caller, body }) => editDevice(context, caller, body),
  removeDevice: (context, { caller, query }) => removeDevice(context, caller.id, query.erase),
  erasureStatus: (context, { body }) => erasuresOf(context, body.deviceIds),
  getDeviceThumbnail: (context, { caller }) => readThumbnail(context, caller.id),
  getSettings: (_, { caller }) => describeSettings(caller),
  saveSettings: (context, { caller, body }) => saveSettings(context, caller, body),
  pairStandIn: (context, { body }) => claimWithStandIn(context, body),
  claimDevice: (context, { body }) => claimDevice(context, body),
  deviceStanding: (context, { body }) => standingOf(context, body),
  sendHeartbeat: (context, { caller, body }) => recordHeartbeat(context, caller, body),
  uploadThumbnail: (context, { caller, body }) => saveThumbnail(context, caller.id, body),

  sendEvent: (context, { caller, body }) => receiveEvent(context, caller, body),
  listAlerts: (context, { caller, query }) => listAlerts(context, caller.userId, query),
  markAlertsRead: (context, { caller, body }) => markAllRead(context, caller.userId, body),
  getAlert: (_, { caller }) => describeAlert(caller),
  editAlert: (context, { caller, body }) => markAlert(context, caller, body.read),
  deleteAlert: (context, { caller }) => deleteAlert(context, caller),
  getAlertThumbnail: (context, { caller }) => readThumbnail(context, caller.id),
  getDelivery: (context, { caller }) => describeDelivery(context, caller.userId),
  editDelivery: (context, { caller, body }) => editDelivery(context, caller.userId, body),

  answerRing: (context, { caller, body }) => answerRing(context, caller, body),
  savePushToken: (context, { caller, body }) => savePushToken(context, caller, body),

  getCloudPlan: (context, { caller }) => describePlan(context, caller),
  editCloudPlan: (context, { caller, body }) => editPlan(context, caller, body),
  uploadClip: (context, { caller, query, request }) => receiveClip(context, caller, query, request),
  listClips: (context, { caller, query }) => listClips(context, caller, query),
  getClipDownload: (context, { caller, request }) =>
    grantDownload(context, caller, originOf(request)),
  getClipFile: (context, { query }) => readClipFile(context, query.ticket),
}

/** The address as the caller used it. Only the caller is told, so a forged header misleads nobody. */
function originOf(request: Request) {
  const isSecure = request.secure || /^https\b/i.test(request.get('X-Forwarded-Proto') ?? '')
  return `${isSecure ? 'https' : 'http'}://${request.host}`
}
