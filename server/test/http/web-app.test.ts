import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { newFolder, startStage } from '../support/stage'

const SCRIPT = `entry-${'0a'.repeat(16)}.js`
const UNHASHED = {
  'manifest.webmanifest': 'application/manifest+json',
  'service-worker.js': 'text/javascript',
}

test('the web app is served under /app, for every screen', async () => {
  const webRoot = join(newFolder(), '.hidden', 'web')
  mkdirSync(webRoot, { recursive: true })
  writeFileSync(join(webRoot, 'index.html'), '<html>')
  writeFileSync(join(webRoot, SCRIPT), 'run();'.repeat(1000))
  for (const name of Object.keys(UNHASHED)) writeFileSync(join(webRoot, name), '{}')
  const stage = await startStage({ webRoot })
  const get = (path) => stage.call('GET', path)

  expect((await get('/')).headers.get('location')).toBe('/app/')
  for (const path of ['/app/', '/app/live/42']) {
    const { body, headers } = await get(path)
    expect(String(body)).toBe('<html>')
    expect(headers.get('cache-control')).toBe('no-cache')
    expect(headers.get('content-security-policy')).toMatch(/media-src [^;]*blob:/)
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests')
  }
  const { headers } = await get(`/app/${SCRIPT}`)
  expect(headers.get('cache-control')).toContain('immutable')
  expect(headers.get('content-encoding')).toMatch(/gzip|br/)
  for (const [name, type] of Object.entries(UNHASHED)) {
    const { headers } = await get(`/app/${name}`)
    expect(headers.get('content-type')).toContain(type)
    expect(headers.get('cache-control')).toBe('no-cache')
  }
  expect((await get('/app/gone.js')).status).toBe(404)
})

test('a missing web build says so', async () => {
  const stage = await startStage({ webRoot: newFolder() })
  expect((await stage.call('GET', '/app/')).body.message).toContain('not built')
})
