import {
  MAIL_CODE_LENGTH,
  codeRequestSchema,
  codeVerifySchema,
  parseServerAddress,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@homecam/protocol'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { z } from 'zod'
import { send } from '@/lib/base/api/client'
import { RequestError } from '@/lib/base/api/request-error'
import { checkedBy, showRefusal } from '@/lib/base/forms'
import { i18n } from '@/lib/base/i18n'
import { newId } from '@/lib/base/new-id'
import { requestCode, signInBy, suggestedServer, type SignInMethod } from './sign-in'

interface Values {
  server: string
  email: string
  password?: string
  code?: string
  invitation?: string
}

interface SentCode {
  server: string
  email: string
  /** A code counts as sent only while the form still asks for the same. */
  asking: string
  isRenewed: boolean
}

export function useSignInForm(method: SignInMethod) {
  const [lastSent, setLastSent] = useState<SentCode>()
  const form = useForm<Values>({
    resolver: (values, ...rest) =>
      checkedBy<Values, Values>(SIGN_IN_SCHEMAS[stepOf(method, values, lastSent)])(values, ...rest),
    defaultValues: { server: suggestedServer(), email: '', password: '', code: '', invitation: '' },
  })
  const { control, clearErrors, setValue } = form
  const [server, email] = useWatch({ control, name: ['server', 'email'] })
  const step = stepOf(method, { server, email }, lastSent)
  const sent = step === 'code' || step === 'reset' ? lastSent : undefined
  useEffect(() => {
    clearErrors()
    // A forgotten password must not become the new one unseen.
    if (step === 'reset') setValue('password', '')
  }, [clearErrors, setValue, step])

  // Only a finished address is asked: half of one may be somebody else's.
  const [finishedAddress, setFinishedAddress] = useState(suggestedServer)
  const finishAddress = () => setFinishedAddress(form.getValues('server'))
  const url = sent?.server ?? parseServerAddress(finishedAddress).url
  const { data: health } = useQuery({
    queryKey: ['health', url],
    queryFn: (method === 'signUp' || sent) && url ? () => send(url, 'health') : skipToken,
  })

  const [repeatKey] = useState(newId)
  const [invitationRefused, setInvitationRefused] = useState(false)
  const [attempt, setAttempt] = useState({ renews: false, busy: false, unanswered: false })

  async function perform(action: () => Promise<void>, { renews = false } = {}) {
    if (attempt.busy) return
    let unanswered = false
    clearErrors()
    setAttempt({ renews, busy: true, unanswered })
    await action().catch((error: unknown) => {
      const refusal = error instanceof RequestError ? error : undefined
      if (refusal?.field === 'invitation') setInvitationRefused(true)
      unanswered = refusal?.status === null
      showRefusal(form, error)
    })
    setAttempt({ renews, busy: false, unanswered })
  }

  async function sendCode(code: SentCode) {
    await requestCode(code.server, code.email)
    setValue('code', '')
    setLastSent(code)
  }

  const submit = form.handleSubmit(({ server, invitation, ...typed }) => {
    if (step === 'askForCode') {
      const asking = askingOf(method, form.getValues())
      return perform(() => sendCode({ server, email: typed.email, asking, isRenewed: false }))
    }
    const body = { ...typed, invitation: invitation || undefined, repeatKey: sent && repeatKey }
    return perform(() => signInBy(server, step, body))
  })

  function renewCode() {
    if (sent) void perform(() => sendCode({ ...sent, isRenewed: true }), { renews: true })
  }

  return {
    form,
    step,
    sent,
    attempt,
    mail: health?.mail,
    needsInvitation: method === 'signUp' && (health?.signUp === 'invitation' || invitationRefused),
    submit: () => void submit(),
    renewCode,
    finishAddress,
  }
}

function stepOf(
  method: SignInMethod,
  values: Values,
  lastSent?: SentCode
): SignInMethod | 'askForCode' {
  const needsCode = method === 'code' || method === 'reset'
  return needsCode && lastSent?.asking !== askingOf(method, values) ? 'askForCode' : method
}

function askingOf(method: SignInMethod, { server, email }: Values) {
  return JSON.stringify([method, server, email])
}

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
