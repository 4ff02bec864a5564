import { alertListSchema, type AlertType } from '@homecam/protocol'
import type { Page } from '@playwright/test'
import type { Account } from './account'
import { tab } from './app'
import { waitFor } from './wait'

/** Waits for an alert of the type that a cloud clip covers. */
export async function waitForAlertWithClip(account: Account, type: AlertType) {
  const find = async () => {
    const { items } = alertListSchema.parse(await account.call('GET', `/alerts?type=${type}`))
    return items.find(({ clipId }) => clipId)
  }
  const alert = (await waitFor(`a ${type} alert with a clip`, find, 120_000))!
  return { ...alert, at: Date.parse(alert.occurredAt) }
}

/** Taps the oldest alert whose name starts with `title`. */
export async function openAlert(page: Page, title: string) {
  await tab(page, 'Alerts').click()
  await page
    .getByRole('button', { name: new RegExp(`^${title}, `) })
    .last()
    .click()
}

/** The player that is seen. Another may wait unseen with the next piece. */
export function shownPlayer(page: Page) {
  return page.getByTestId('playback-picture').locator('video[style*="opacity: 1"]')
}

export async function waitForPlaying(page: Page) {
  await waitFor('playback', () =>
    shownPlayer(page).evaluateAll((videos: HTMLVideoElement[]) =>
      videos.some((video) => video.played.length > 0 && !video.paused && !video.seeking)
    )
  )
}
