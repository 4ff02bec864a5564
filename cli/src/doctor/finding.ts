/** Only `fail` fails the run. `skip` is something that could not be checked from here. */
export type Verdict = 'ok' | 'warn' | 'fail' | 'skip'

export interface Finding {
  verdict: Verdict
  text: string
  /** What to change. */
  advice?: string
}

function finding(verdict: Verdict) {
  return (text: string, advice?: string): Finding => ({ verdict, text, advice })
}

export const ok = finding('ok')
export const warn = finding('warn')
export const fail = finding('fail')
export const skip = finding('skip')

export function asFailure(error: Error) {
  return [fail(error.message)]
}

export function causeOf(error: unknown) {
  const { code, message } = error as NodeJS.ErrnoException
  return code ?? message
}
