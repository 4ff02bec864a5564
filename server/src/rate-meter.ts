interface Rate {
  limit: number
  windowMs: number
}

/** Each call counts one, and gives how many are left in the window: below zero past the limit. */
export function rateMeter(now: () => number, { limit, windowMs }: Rate) {
  let windowStart = now()
  let count = 0
  return () => {
    if (Math.abs(now() - windowStart) >= windowMs) {
      windowStart = now()
      count = 0
    }
    return limit - ++count
  }
}
