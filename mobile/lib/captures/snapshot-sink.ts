import type { ReelRecord } from '@homecam/protocol'
import type { Environment } from './environment'
import { fileNamesOf, savePoster, withFile } from './items'
import type { Job } from './job'
import type { Sink } from './sink'

export class SnapshotSink implements Sink {
  readonly satisfied = false

  constructor(
    private env: Environment,
    private job: Job
  ) {}

  async open() {
    return 0
  }

  async take(record: ReelRecord) {
    const { env, job } = this
    if (record.kind === 'poster') return savePoster(env, job, record)
    if (record.kind !== 'picture') return
    const { data, shape } = record
    await withFile(env.files, fileNamesOf(env, job).media, (file) => file.write(0, data))
    const [width, height] = shape
    env.library.updateMedia(job.id, { state: 'complete', bytes: data.length, width, height })
  }

  async showPartial() {}

  async finish() {
    return this.env.library.findMedia(this.job.id)?.state === 'complete' ? 'complete' : 'empty'
  }

  async close() {}
}
