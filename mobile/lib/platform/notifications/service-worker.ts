/**
 * Web only: `public/service-worker.js`, once it is active. Undefined where the browser allows
 * none, as on plain HTTP or with a certificate that it does not trust.
 */
export const serviceWorker = register().catch(() => undefined)

async function register() {
  await navigator.serviceWorker.register('/app/service-worker.js')
  return navigator.serviceWorker.ready
}
