import { expect, type Locator, type Page } from '@playwright/test'

const LOOKS_TO_SETTLE = 12

export const PHONE_SCREENS = [
  { width: 844, height: 390 },
  { width: 568, height: 320 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]

/** Checks the screen that shows `mark` at each size, after `act`. It ends upright. */
export async function expectFitsEveryPhone(mark: Locator, act?: () => Promise<void>) {
  const page = mark.page()
  for (const size of PHONE_SCREENS) {
    await page.setViewportSize(size)
    await act?.()
    await expect(mark).toBeVisible()
    await expectFits(page, `${mark} at ${size.width}×${size.height}`)
  }
}

/** Every control and text is in the window or can be scrolled to, and none lies on another. */
export async function expectFits(page: Page, screen: string) {
  // Counted in looks and not in time, since a toast that ends would take its fault with it.
  let faults: string[] = []
  for (let look = 0; look < LOOKS_TO_SETTLE; look++) {
    faults = await page.evaluate(layoutFaults)
    if (faults.length === 0) break
  }
  expect(faults, screen).toEqual([])
}

/** Runs in the page. Faded controls count, since a tap brings them back. */
async function layoutFaults() {
  const ROLES = ['button', 'tab', 'switch', 'slider', 'checkbox', 'radio', 'link']
  const CONTROLS = ['button', 'input', ...ROLES.map((role) => `[role=${role}]`)].join()
  const THUMB = 44
  const AXES = [
    { from: 'left', to: 'right', overflow: 'overflowX', window: innerWidth },
    { from: 'top', to: 'bottom', overflow: 'overflowY', window: innerHeight },
  ] as const

  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame)
  const faults: string[] = []
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body
  const parts = [...top.querySelectorAll<HTMLElement>(`${CONTROLS}, [dir=auto]`)]
    .filter((part) => part.offsetWidth > 0)
    .filter((part) =>
      part.checkVisibility({ visibilityProperty: true, opacityProperty: !part.matches(CONTROLS) })
    )
    .filter((part) => !part.closest('[aria-hidden=true]') && !part.parentElement!.closest(CONTROLS))
    .map((part) => {
      const name = (part.ariaLabel ?? part.innerText).slice(0, 40)
      return { part, name, spans: AXES.map((axis) => shownSpan(part, name, axis)) }
    })

  for (const [index, a] of parts.entries()) {
    for (const b of parts.slice(index + 1)) {
      const meet = a.spans.every(
        (span, axis) =>
          Math.min(span.to, b.spans[axis]!.to) - Math.max(span.from, b.spans[axis]!.from) > 1
      )
      if (meet && !a.part.contains(b.part)) faults.push(`"${a.name}" overlaps "${b.name}"`)
    }
  }
  for (const { part, name } of parts) {
    const squeezed = (icon: SVGSVGElement) =>
      icon.checkVisibility() && icon.clientWidth < Number(icon.getAttribute('width')) - 1
    if ([...part.querySelectorAll('svg')].some(squeezed)) faults.push(`"${name}" squeezes its icon`)
  }
  return faults

  function shownSpan(part: Element, name: string, axis: (typeof AXES)[number]) {
    const spanOf = (element: Element) => {
      const box = element.getBoundingClientRect()
      return { from: box[axis.from], to: box[axis.to] }
    }
    const shown = spanOf(part)
    // A field keeps its padding free for the button that it holds.
    if (part.matches('input') && axis.to === 'right')
      shown.to -= parseFloat(getComputedStyle(part).paddingRight)
    // What has to be whole: the part, and from there on whatever scrolls it.
    let whole = spanOf(part)
    const frames = []
    for (let at = part.parentElement; at && at !== document.body; at = at.parentElement) {
      const overflow = getComputedStyle(at)[axis.overflow]
      if (overflow !== 'visible') frames.push({ ...spanOf(at), scrolls: overflow === 'auto' })
    }
    for (const frame of [...frames, { from: 0, to: axis.window, scrolls: false }]) {
      const room = frame.scrolls ? Math.min(THUMB, whole.to - whole.from) : 0
      const cut = !frame.scrolls && (whole.from < frame.from - 1 || whole.to > frame.to + 1)
      if (cut || frame.to - frame.from < room - 1) {
        faults.push(`"${name}" is cut off`)
        break
      }
      if (frame.scrolls) whole = frame
      shown.from = Math.max(shown.from, frame.from)
      shown.to = Math.min(shown.to, frame.to)
    }
    return shown
  }
}
