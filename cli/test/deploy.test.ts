import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { createProgram } from '../src/program'

const variablesIn = (file: string) =>
  new Set(
    readFileSync(new URL(`../../${file}`, import.meta.url), 'utf8').match(/HOMECAM_[A-Z\d_]+/g)
  )

const settings = new Set(
  createProgram()
    .commands.filter((command) => ['server', 'camera'].includes(command.name()))
    .flatMap(({ options }) => options.flatMap(({ envVar }) => envVar ?? []))
)

test('.env.example names every setting of server and camera, and no other', () => {
  expect(variablesIn('.env.example')).toEqual(settings)
})

test.each([
  'Dockerfile',
  'compose.yaml',
  'deploy/Caddyfile',
  'deploy/homecam-camera@.service',
  'docs/install.md',
])('%s names only settings that exist', (file) => {
  expect([...settings, 'HOMECAM_ENV_FILE']).toEqual(expect.arrayContaining([...variablesIn(file)]))
})
