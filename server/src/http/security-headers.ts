import type { RequestHandler } from 'express'
import helmet from 'helmet'
import { isInternetName } from './origins'

/** Leaves out what breaks a page at a plain-HTTP home address, or is ignored there. */
export function securityHeaders() {
  const local = ["'self'", 'blob:', 'data:']
  const everywhere = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: local,
        mediaSrc: local,
        fontSrc: local,
        connectSrc: [...local, ...crashReportOrigins()],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  })
  return [everywhere, httpsOnly()]
}

/**
 * HSTS binds every port of a name, so it is sent only by a server that itself answers for an
 * internet name on the standard port. Behind a proxy, the choice is the proxy's.
 */
function httpsOnly(): RequestHandler {
  const hsts = helmet.strictTransportSecurity({ includeSubDomains: false })
  return (request, response, next) => {
    const name = /^([^:]+)(:443)?$/.exec(request.headers.host ?? '')?.[1]
    if (request.secure && name && isInternetName(name)) hsts(request, response, next)
    else next()
  }
}

/** A web build made with the same variable sends its crash reports there. */
function crashReportOrigins() {
  const dsn = process.env.SENTRY_DSN ?? ''
  return URL.canParse(dsn) ? [new URL(dsn).origin] : []
}
