export interface Mail {
  to: string
  subject: string
  text: string
}

export interface MailCarrier {
  /** Rejects with p-retry's `AbortError` if trying again would not help. */
  send(mail: Mail): Promise<void>
  /** Deletes what is kept here of the mail to that address. */
  forget(address: string): Promise<void>
}

export interface Mailer extends MailCarrier {
  /** The most mails in 24 hours. The outbox has no limit. */
  perDay?: number
  /** The accounts whose last mail the mail server did not take. */
  failingFor: Set<string>
}
