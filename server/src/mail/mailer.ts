export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  send(mail: Mail): Promise<void>
  /** Deletes what is kept here of the mail to that address. */
  forget(address: string): Promise<void>
}
