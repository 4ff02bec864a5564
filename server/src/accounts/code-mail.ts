import { type Locale, localeSchema, MAIL_CODE_LIFETIME_MS, MINUTE_MS } from '@homecam/protocol'
import type { UserRow } from '../database/tables'
import type { Mail } from '../mail/mailer'

const MINUTES = MAIL_CODE_LIFETIME_MS / MINUTE_MS

const WORDING: Record<Locale, (code: string) => Omit<Mail, 'to'>> = {
  en: (code) => ({
    subject: `${code} is your Home Camera code`,
    text: [
      `Your code is ${code}`,
      `Enter it in the app to sign in or to choose a new password. It works once, within ${MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this mail. Do not share the code.',
    ].join('\n\n'),
  }),
  es: (code) => ({
    subject: `${code} es tu código de Home Camera`,
    text: [
      `Tu código es ${code}`,
      `Escríbelo en la app para iniciar sesión o elegir una contraseña nueva. Sirve una sola vez y caduca en ${MINUTES} minutos.`,
      'Si no lo has pedido, puedes ignorar este correo. No compartas el código.',
    ].join('\n\n'),
  }),
}

export function codeMail({ email, locale }: UserRow, code: string, fallback: Locale = 'en'): Mail {
  return { to: email, ...WORDING[localeSchema.catch(fallback).parse(locale)](code) }
}
