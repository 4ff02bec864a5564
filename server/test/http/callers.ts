import { randomUUID } from 'node:crypto'

export const TRUSTING = { trustProxy: ['loopback'] }

export const via = (address?: string) => ({ headers: address && { 'x-forwarded-for': address } })

/** A wrong code, which costs the server less than a wrong password. */
export async function guess(stage, address?: string, email = `${randomUUID()}@example.com`) {
  const body = { email, code: '00000000' }
  return (await stage.call('POST', '/auth/code/verify', { body, ...via(address) })).status
}

/** How many attempts pass before the first 429. Each gets its number. */
export async function passing(attempt: (index: number) => Promise<number>) {
  let count = 0
  while (count < 500 && (await attempt(count)) !== 429) count++
  return count
}
