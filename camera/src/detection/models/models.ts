import { Emitter, type Settings } from '@homecam/protocol'
import type { Logger } from 'pino'
import { visionModelFile } from './files'
import { MODEL_TYPES, type ModelInput, type ModelType } from './messages'
import { modelProcess } from './model-process'

const RETRY_MS = 120_000

interface Wanted {
  dropped: AbortController
  /** Set while the model is ready. */
  file?: string
  hasFailed?: boolean
  retry?: NodeJS.Timeout
}

/** The models that one device has switched on. One that fails is reported and tried again. */
export class Models {
  readonly failures = new Emitter<ModelType[]>()
  private wanted = new Map<ModelType, Wanted>()

  constructor(
    private cryingFile: (signal: AbortSignal) => Promise<string>,
    private log: Logger
  ) {}

  follow(toggles: Pick<Settings, ModelType>) {
    for (const type of MODEL_TYPES) {
      if (!toggles[type]) this.drop(type)
      else if (!this.wanted.has(type)) this.add(type)
    }
    if (this.wanted.size === 0) modelProcess.release(this)
    this.announce()
  }

  isReady(type: ModelType) {
    return this.wanted.get(type)?.file !== undefined
  }

  inTurn(work: () => Promise<void>) {
    return modelProcess.inTurn(work)
  }

  /** From 0 to 1. A model that is off or not ready gives 0. */
  async score(type: ModelType, input: ModelInput) {
    const model = this.wanted.get(type)
    if (!model?.file) return 0
    return modelProcess.run(this, { type, file: model.file, input }).catch((err: unknown) => {
      this.fail(type, model, err)
      return 0
    })
  }

  close() {
    this.follow({ human: false, face: false, crying: false })
  }

  private add(type: ModelType) {
    const model = { dropped: new AbortController() }
    this.wanted.set(type, model)
    void this.load(type, model)
  }

  private drop(type: ModelType) {
    const model = this.wanted.get(type)
    model?.dropped.abort()
    clearTimeout(model?.retry)
    this.wanted.delete(type)
  }

  private async load(type: ModelType, model: Wanted) {
    const { signal } = model.dropped
    try {
      const file = type === 'crying' ? await this.cryingFile(signal) : visionModelFile(type)
      signal.throwIfAborted()
      await modelProcess.run(this, { type, file })
      Object.assign(model, { file, hasFailed: false })
      this.announce()
    } catch (err) {
      this.fail(type, model, err)
    }
  }

  private fail(type: ModelType, model: Wanted, err: unknown) {
    if (model.dropped.signal.aborted) return
    if (!model.hasFailed) this.log.warn({ err }, `The model for ${type} detection is not available`)
    clearTimeout(model.retry)
    const retry = setTimeout(() => void this.load(type, model), RETRY_MS).unref()
    Object.assign(model, { file: undefined, hasFailed: true, retry })
    this.announce()
  }

  private announce() {
    this.failures.emit(MODEL_TYPES.filter((type) => this.wanted.get(type)?.hasFailed))
  }
}
