import { copyFileSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { backUp, restore } from '../src'
import { openStorage } from '../src/installation/open-storage'
import { startWithFootage } from './support/footage'
import { newFolder, startStage } from './support/stage'
import { AT_HOME, everythingElsewhere, pathsUnder, storageIn } from './support/storage'

const NO_BUCKET = { s3Url: undefined, s3AccessKey: undefined, s3SecretKey: undefined }

test('footage outlives the computer, given a copy of the key, which is not stored with it', async () => {
  const { dataDir, stage, expectFootageOn } = await startWithFootage()
  await stage.server.close()
  const keyFile = join(dataDir, 'master.key')
  expect(pathsUnder(dataDir)).toEqual([keyFile])
  const [key, stored] = [readFileSync(keyFile), await everythingElsewhere(dataDir)]
  for (const form of [key, key.toString('hex'), key.toString('base64')]) {
    expect(stored.includes(form)).toBe(false)
  }

  const newComputer = { ...(await storageIn(dataDir)), dataDir: newFolder() }
  await expect(openStorage(newComputer)).rejects.toThrow('master.key is missing')
  copyFileSync(keyFile, join(newComputer.dataDir, 'master.key'))
  await expectFootageOn(await startStage(newComputer))
})

test('a backup moves a household through every kind of storage, and home again', async () => {
  const { dataDir, expectFootageOn } = await startWithFootage(AT_HOME)
  const file = join(newFolder(), 'move.tar')
  let place = { dataDir }
  for (const kind of [{}, { databaseUrl: undefined }, NO_BUCKET, AT_HOME]) {
    await backUp(file, place)
    place = { ...(await storageIn(newFolder())), ...kind }
    await restore(file, place)
    await expectFootageOn(await startStage(place))
  }
})

test('a setting that is added, dropped or changed is refused, and harms nothing', async () => {
  const [home, away] = [await startWithFootage(AT_HOME), await startWithFootage()]
  const [used, unused] = [await storageIn(away.dataDir), await storageIn(home.dataDir)]
  const cases = [
    [unused, 'would leave'],
    [{ ...unused, databaseUrl: undefined }, 'keeps its clips in its --data folder'],
    [{ ...used, databaseUrl: undefined }, 'whose data is not in'],
    [{ ...used, databaseUrl: unused.databaseUrl }, 'whose data is not in'],
    [{ ...used, ...NO_BUCKET }, '--s3-url is not set'],
    [{ ...used, s3Url: unused.s3Url }, 'not where this server keeps'],
    [{ ...used, databaseUrl: undefined, dataDir: newFolder() }, 'a server with another database'],
  ]
  await away.stage.server.close()
  for (const [settings, cause] of cases) await expect(openStorage(settings)).rejects.toThrow(cause)

  const file = join(newFolder(), 'home.tar')
  await backUp(file, used)
  const sameBucket = { ...unused, s3Url: used.s3Url, dataDir: newFolder() }
  await expect(restore(file, sameBucket)).rejects.toThrow('overwrites nothing')
  for (const { stage, expectFootageOn } of [home, away]) {
    await stage.restartAfter(0)
    await expectFootageOn(stage)
  }
})
