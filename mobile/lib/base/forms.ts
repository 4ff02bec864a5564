import { zodResolver } from '@hookform/resolvers/zod'
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { describeError, RequestError } from './api/request-error'
import { i18n } from './i18n'

/** Checks a form by the schema that the server uses, in the user's language. */
export function checkedBy<Input extends FieldValues, Output>(schema: z.ZodType<Output, Input>) {
  return zodResolver(schema, { error: describeIssue })
}

/** Puts a refusal beside the field that it names, or else on the form as `errors.root`. */
export function showRefusal<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  error: unknown
) {
  const message = describeError(error)
  const refusal = error instanceof RequestError ? error : undefined
  if (refusal?.field && refusal.field in form.getValues()) {
    form.setError(refusal.field as FieldPath<Values>, { message }, { shouldFocus: true })
  } else {
    form.setError('root', { message, type: refusal?.transient ? 'transient' : 'refused' })
  }
}

function describeIssue(issue: z.core.$ZodRawIssue) {
  if (issue.input === '' || issue.input === undefined) return i18n.t('common.form.required')
  if (issue.code === 'too_small') return i18n.t('common.form.tooShort', { limit: issue.minimum })
  if (issue.code === 'too_big') return i18n.t('common.form.tooLong', { limit: issue.maximum })
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return i18n.t('common.form.notEmail')
  return i18n.t('common.form.invalid')
}
