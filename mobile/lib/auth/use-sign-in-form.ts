import { parseServerAddress } from '@homecam/protocol'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { RequestError } from '@/lib/api/request-error'
import { suggestedServer } from '@/lib/api/server-address'
import { checkedBy, showRefusal } from '@/lib/forms'
import { enter, fetchHealth, requestCode, type WayIn } from './account'
import { SIGN_IN_SCHEMAS } from './sign-in-schemas'

interface Values {
  server: string
  email: string
  password?: string
  code?: string
  invitation?: string
}

export function useSignInForm(way: WayIn) {
  const [codeSentTo, setCodeSentTo] = useState<string>()
  const needsCode = way === 'code' || way === 'reset'
  const step = needsCode && !codeSentTo ? ('askForCode' as const) : way
  const form = useForm<Values>({
    resolver: checkedBy<Values, Values>(SIGN_IN_SCHEMAS[step]),
    defaultValues: { server: suggestedServer(), email: '', password: '', code: '', invitation: '' },
  })
  const { clearErrors, setValue } = form
  useEffect(() => {
    clearErrors()
    // A forgotten password must not become the new one unseen.
    if (step === 'reset') setValue('password', '')
  }, [clearErrors, setValue, step])

  // Only a finished address is asked: half of one may be somebody else's.
  const [finishedAddress, setFinishedAddress] = useState(suggestedServer)
  const finishAddress = () => setFinishedAddress(form.getValues('server'))
  const { url } = parseServerAddress(finishedAddress)
  const { data: health } = useQuery({
    queryKey: ['health', url],
    queryFn: way === 'signUp' && url ? () => fetchHealth(url) : skipToken,
  })
  const [invitationRefused, setInvitationRefused] = useState(false)

  async function perform({ server, invitation, ...body }: Values) {
    if (step === 'askForCode') {
      await requestCode(server, body.email)
      setCodeSentTo(body.email)
      return
    }
    await enter(server, step, { ...body, invitation: invitation || undefined })
  }

  function refuse(error: unknown) {
    if (error instanceof RequestError && error.field === 'invitation') setInvitationRefused(true)
    showRefusal(form, error)
  }

  const { isSubmitting } = form.formState
  function submit() {
    if (!isSubmitting) void form.handleSubmit((values) => perform(values).catch(refuse))()
  }

  function startOver() {
    setCodeSentTo(undefined)
    setValue('code', '')
  }

  const needsInvitation = way === 'signUp' && (health?.signUp === 'invitation' || invitationRefused)
  return { form, step, submit, startOver, codeSentTo, finishAddress, needsInvitation }
}
