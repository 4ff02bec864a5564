import {
  codeRequestSchema,
  codeVerifySchema,
  MAIL_CODE_LENGTH,
  parseServerAddress,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@homecam/protocol'
import { z } from 'zod'
import { i18n } from '@/lib/i18n'

const server = z.string().transform((text, context) => {
  const { url, problem } = parseServerAddress(text)
  if (!problem) return url
  context.addIssue({ code: 'custom', message: i18n.t(`auth.serverProblems.${problem}`) })
  return z.NEVER
})

/** The server's rule, whose own message is in English. */
const code = z.string().refine((text) => codeVerifySchema.shape.code.safeParse(text).success, {
  error: () => i18n.t('auth.codeLength', { digits: MAIL_CODE_LENGTH }),
})

export const SIGN_IN_SCHEMAS = {
  signIn: signInSchema.extend({ server }),
  signUp: signUpSchema.extend({ server }),
  askForCode: codeRequestSchema.extend({ server }),
  code: codeVerifySchema.extend({ server, code }),
  reset: resetSchema.extend({ server, code }),
}
