import { extname } from 'node:path'
import compression from 'compression'
import express, { Router } from 'express'
import { Refusal } from '../base/errors'

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/

export function webApp(root: string) {
  const files = express.static(root, {
    setHeaders(response, path) {
      const isFinal = HASHED_NAME.test(path)
      response.set('Cache-Control', isFinal ? 'public, max-age=31536000, immutable' : 'no-cache')
    },
  })
  return Router()
    .use(compression(), files)
    .get('/{*screen}', (request, response, next) => {
      if (extname(request.path)) return next()
      const headers = { 'Cache-Control': 'no-cache' }
      response.sendFile('index.html', { root, headers }, (error) => {
        if (!error || response.headersSent) return
        next(new Refusal(404, 'not_found', 'The web app is not built. "npm start" builds it.'))
      })
    })
}
