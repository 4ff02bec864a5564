import { parseServerAddress, signInSchema, signUpSchema } from '@homecam/protocol'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { RequestError } from '@/lib/api/request-error'
import { suggestedServer } from '@/lib/api/server-address'
import { checkedBy, showRefusal } from '@/lib/forms'
import { i18n } from '@/lib/i18n'
import { enter, fetchHealth } from './account'

const server = z.string().transform((text, context) => {
  const { url, problem } = parseServerAddress(text)
  if (!problem) return url
  context.addIssue({ code: 'custom', message: i18n.t(`auth.serverProblems.${problem}`) })
  return z.NEVER
})
const SCHEMAS = { signin: signInSchema.extend({ server }), signup: signUpSchema.extend({ server }) }

type Values = z.input<typeof SCHEMAS.signup>

export function useSignInForm(signingUp: boolean) {
  const route = signingUp ? 'signup' : 'signin'
  const form = useForm<Values>({
    resolver: checkedBy<Values, Values>(SCHEMAS[route]),
    defaultValues: { server: suggestedServer(), email: '', password: '', invitation: '' },
  })
  const { clearErrors } = form
  useEffect(() => clearErrors(), [clearErrors, route])

  // Only a finished address is asked: half of one may be somebody else's.
  const [finishedAddress, setFinishedAddress] = useState(suggestedServer)
  const finishAddress = () => setFinishedAddress(form.getValues('server'))
  const { url } = parseServerAddress(finishedAddress)
  const { data: health } = useQuery({
    queryKey: ['health', url],
    queryFn: signingUp && url ? () => fetchHealth(url) : skipToken,
  })
  const [invitationRefused, setInvitationRefused] = useState(false)

  const submit = form.handleSubmit(async ({ server, invitation, ...credentials }) => {
    try {
      await enter(server, route, { ...credentials, invitation: invitation || undefined })
    } catch (error) {
      if (error instanceof RequestError && error.field === 'invitation') setInvitationRefused(true)
      showRefusal(form, error)
    }
  })

  const needsInvitation = signingUp && (health?.signUp === 'invitation' || invitationRefused)
  return { form, submit, finishAddress, needsInvitation }
}
