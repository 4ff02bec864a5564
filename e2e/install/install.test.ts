import { execFile } from 'node:child_process'
import { cpSync, existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { chromium } from '@playwright/test'
import { expect, test } from 'vitest'
import { ROOT } from '../../scripts/paths'
import { Account } from '../support/account'
import { deviceCard, expectMovingVideo, signIn } from '../support/app'
import { leanChromium, PHONE } from '../support/chromium'
import { homecam } from '../support/homecam'
import type { Rig } from '../support/rig'
import { sharedMedia } from '../support/shared-media'
import { rigForTest } from '../support/vitest-rig'

const PEOPLE = sharedMedia('video/faces-two.mp4')
const INSTALL = ['install', '--prefer-offline', '--no-audit', '--no-fund']

test('a tarball installs globally, and its demo finds a person', async ({ skip }) => {
  const rig = rigForTest()
  const prefix = rig.newFolder('prefix')
  const tarball = await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', rig.root)
  await run(rig.root, 'npm', ...INSTALL, '--global', '--prefix', prefix, `./${tarball.trim()}`)

  const installed = path.join(prefix, 'lib/node_modules/homecam')
  expectWhole(installed)
  expect(filesIn(installed, 'dist/web')).toEqual(filesIn(ROOT, 'dist/web'))

  skip(PEOPLE.skip, PEOPLE.reason)
  const demo = await watchDemo(rig, path.join(prefix, 'bin/homecam'), PEOPLE.file)
  const account = await Account.signIn(demo)
  await demo.waitUntil('a person', async () => {
    return (await account.call('GET', '/alerts?type=human')).items.length > 0
  })
})

test('a git URL installs into a project, from a clone that has nothing built', async () => {
  const rig = rigForTest()
  const project = rig.newFolder('project')
  writeFileSync(path.join(project, 'package.json'), '{}')
  await run(project, 'npm', ...INSTALL, `git+${pathToFileURL(await commitWorkTree(rig))}`)

  expectWhole(path.join(project, 'node_modules/homecam'))
  await watchDemo(rig, path.join(project, 'node_modules/.bin/homecam'), 'stand-in:garden')
})

function expectWhole(installed: string) {
  const read = (file: string) => readFileSync(path.join(installed, file), 'utf8')
  expect(read('dist/LICENCES.txt')).toMatch(/^express \d.*\s+\(The MIT License/m)
  expect(read('dist/web/LICENCES.txt')).toMatch(/^react-dom \d.*\s+MIT License/m)
  expect(read('dist/models/LICENCES.txt')).toMatch(/NanoDet.*BlazeFace.*Apache License/s)
  expect(readdirSync(installed).filter((name) => name !== 'node_modules')).toEqual([
    ...['.env.example', 'LICENSE', 'README.md'],
    ...['deploy', 'dist', 'package.json'],
  ])
  expect(filesIn(installed, 'dist')).toContain('detector.js')
  expect(filesIn(installed, 'dist').filter((name) => /^\.|\.map$/.test(name))).toEqual([])
}

/** Signs in to the installed program's demo, and sees its picture move. */
async function watchDemo(rig: Rig, program: string, source: string) {
  const args = [
    'demo',
    '--json',
    '--port',
    '0',
    '--data',
    rig.newFolder('demo'),
    '--source',
    source,
  ]
  const demo = await rig.start({
    ...homecam(args, {}),
    command: [program, ...args],
    onStart: (started) => started.waitForStdout(/\n/),
  })
  const credentials = JSON.parse(demo.stdout)
  const browser = await chromium.launch(leanChromium())
  try {
    const page = await browser.newPage(PHONE)
    await signIn(page, credentials)
    await deviceCard(page, 'Camera').click()
    await expectMovingVideo(page)
  } finally {
    await browser.close()
  }
  return Object.assign(demo, credentials)
}

/** A repository of the files as they are now, whatever the checkout has committed. */
async function commitWorkTree(rig: Rig) {
  const repository = rig.newFolder('repository')
  const listed = await run(
    ROOT,
    'git',
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard'
  )
  for (const file of listed.split('\0').filter(Boolean)) {
    const from = path.join(ROOT, file)
    if (existsSync(from)) cpSync(from, path.join(repository, file))
  }
  const settings = ['user.name=test', 'user.email=test@example.com', 'commit.gpgsign=false']
  const git = (...args: string[]) =>
    run(repository, 'git', ...settings.flatMap((each) => ['-c', each]), ...args)
  await git('init')
  await git('add', '--all')
  await git('commit', '--quiet', '--no-verify', '--message', 'The work tree')
  return repository
}

/** As from a user's shell, without what the npm that runs this test says about its own package. */
async function run(cwd: string, command: string, ...args: string[]) {
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_(?!config_)|npm_config_local_prefix|NODE_ENV|VITEST|GIT_DIR)/.test(name)
    )
  )
  return (await promisify(execFile)(command, args, { cwd, env })).stdout
}

function filesIn(root: string, folder: string) {
  return readdirSync(path.join(root, folder), { recursive: true, encoding: 'utf8' }).sort()
}
