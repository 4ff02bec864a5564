import { constants, setPriority } from 'node:os'
import pLimit from 'p-limit'
import type { Job, ModelType, Reply, Request } from './messages'

type Scorer = (input: never) => number | Promise<number>

const LOADERS: Record<ModelType, (file: string) => Promise<Scorer>> = {
  human: async (file) => (await import('./vision')).loadPersonModel(file),
  face: async (file) => (await import('./vision')).loadFaceModel(file),
  crying: async (file) => (await import('./crying')).loadCryingModel(file),
}

const scorers: Partial<Record<ModelType, Scorer>> = {}
const inTurn = pLimit(1)

setPriority(constants.priority.PRIORITY_BELOW_NORMAL)
// Ctrl-C reaches this process too. The program ends it once the models are no longer in use.
process.on('SIGINT', () => {})
process.on('message', (request: Request) => void answer(request))

async function answer({ id, ...job }: Request) {
  const reply: Reply = await inTurn(run, job).then(
    (score) => ({ id, score }),
    (error: unknown) => ({ id, error: String(error) })
  )
  process.send!(reply)
}

async function run({ type, file, input }: Job) {
  const scorer = (scorers[type] ??= await LOADERS[type](file))
  return input ? scorer(input as never) : 0
}
