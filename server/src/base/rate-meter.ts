interface Rate {
  limit: number
  windowMs: number
}

/** Each call counts an amount, and gives what is left in the window: below zero past the limit. */
export function rateMeter(now: () => number, { limit, windowMs }: Rate) {
  let windowStart = now()
  let count = 0
  return (amount = 1) => {
    if (Math.abs(now() - windowStart) >= windowMs) {
      windowStart = now()
      count = 0
    }
    count += amount
    return limit - count
  }
}
