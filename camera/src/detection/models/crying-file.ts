import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'
import { makeFolder, writePrivateFile } from '@homecam/protocol/disk'

const FILE_NAME = 'yamnet.tflite'
const MAKERS_URL =
  'https://raw.githubusercontent.com/tensorflow/tflite-support/dd3362ea685bb7ab1f7268c81ec567d3b720ae57/tensorflow_lite_support/cc/test/testdata/task/audio/yamnet_audio_classifier_with_metadata.tflite'
const SHA_256 = '10c95ea3eb9a7bb4cb8bddf6feb023250381008177ac162ce169694d05c317de'
const MAX_BYTES = 5_000_000
const TIMEOUT_MS = 300_000

export interface CryingModelPlaces {
  dataDir: string
  /** The operator's own copy. With one, nothing is downloaded. */
  modelsDir?: string
  cryingModelUrl?: string
}

/** Resolves to the path of a file whose checksum is right. */
export async function obtainCryingModel(places: CryingModelPlaces, signal: AbortSignal) {
  const { dataDir, modelsDir, cryingModelUrl = MAKERS_URL } = places
  const file = resolve(modelsDir ?? join(dataDir, 'models'), FILE_NAME)
  if (await readFile(file).then(isGenuine, () => false)) return file
  if (modelsDir) throw new Error(`${file} is missing, or is not the expected file`)

  const bytes = await download(cryingModelUrl, signal)
  if (!isGenuine(bytes)) throw new Error('The downloaded model has the wrong checksum')
  await makeFolder(dirname(file))
  await writePrivateFile(file, bytes, { draft: `${file}.tmp` })
  return file
}

async function download(url: string, signal: AbortSignal) {
  const response = await fetch(url, {
    signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
  })
  if (!response.ok) throw new Error(`The model's download was answered with ${response.status}`)
  const chunks = []
  let size = 0
  for await (const chunk of response.body ?? []) {
    size += chunk.length
    if (size > MAX_BYTES) throw new Error("The model's download is too large")
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

function isGenuine(bytes: Buffer) {
  return createHash('sha256').update(bytes).digest('hex') === SHA_256
}
