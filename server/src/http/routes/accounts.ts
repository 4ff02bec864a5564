import {
  accountRemovalSchema,
  codeRequestSchema,
  codeVerifySchema,
  profileEditSchema,
  refreshSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@homecam/protocol'
import { addressSchema } from '../../accounts/address'
import { deleteAccount } from '../../accounts/deletion'
import { requestCode, resetPassword, signInWithCode } from '../../accounts/mail-codes'
import { describeUser, editProfile } from '../../accounts/profile'
import { refreshSession, sessionStatus, signOut } from '../../accounts/sessions'
import { requireUser, signIn, signUp } from '../../accounts/users'
import { route } from '../route'

const ADDRESS = { email: addressSchema }

export const accountRoutes = [
  route({
    method: 'get',
    path: '/health',
    access: 'anyone',
    handle: ({ openSignUp, forwarder, pairStandIn }) => ({
      status: 'ok',
      signUp: openSignUp ? 'open' : 'invitation',
      mail: forwarder.sendsMail ? 'smtp' : 'outbox',
      demo: pairStandIn && true,
    }),
  }),
  route({
    method: 'post',
    path: '/auth/signup',
    access: 'anyone',
    body: signUpSchema.extend(ADDRESS),
    throttle: 'signUps',
    handle: (context, { body }) => signUp(context, body),
  }),
  route({
    method: 'post',
    path: '/auth/signin',
    access: 'anyone',
    body: signInSchema.extend(ADDRESS),
    throttle: 'guesses',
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
    method: 'post',
    path: '/auth/status',
    access: 'anyone',
    body: refreshSchema,
    handle: (context, { body }) => sessionStatus(context, body.refreshToken),
  }),
  route({
    method: 'post',
    path: '/auth/code/request',
    access: 'anyone',
    body: codeRequestSchema.extend(ADDRESS),
    throttle: 'mails',
    handle: (context, { body }) => requestCode(context, body),
  }),
  route({
    method: 'post',
    path: '/auth/code/verify',
    access: 'anyone',
    body: codeVerifySchema.extend(ADDRESS),
    throttle: 'guesses',
    handle: (context, { body }) => signInWithCode(context, body),
  }),
  route({
    method: 'post',
    path: '/auth/reset',
    access: 'anyone',
    body: resetSchema.extend(ADDRESS),
    throttle: 'guesses',
    handle: (context, { body }) => resetPassword(context, body),
  }),
  route({
    method: 'get',
    path: '/account',
    access: 'user',
    handle: async (context, { caller }) => describeUser(await requireUser(context, caller.userId)),
  }),
  route({
    method: 'patch',
    path: '/account',
    access: 'user',
    body: profileEditSchema,
    handle: (context, { caller, body }) => editProfile(context, caller.userId, body),
  }),
  route({
    method: 'delete',
    path: '/account',
    access: 'user',
    body: accountRemovalSchema,
    throttle: 'guesses',
    handle: (context, { caller, body }) => deleteAccount(context, caller.userId, body),
  }),
]
