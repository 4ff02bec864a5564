import type { ReelRecord } from '@homecam/protocol'
import { withExifDate } from '../gallery/exif'
import { withFile } from '@/lib/platform/files/with-file'
import type { Environment } from './environment'
import { savePoster, startFileAnew } from './items'
import { phoneTimeOf, type Job } from './job'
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
    if (record.kind !== 'picture' || this.isStored) return
    const capturedAt = phoneTimeOf(job, record.at)
    const data = withExifDate(record.data, capturedAt)
    const name = await startFileAnew(env, job, capturedAt)
    await withFile(env.files, name, (file) => file.write(0, data))
    const [width, height] = record.shape
    env.library.updateMedia(job.id, { state: 'complete', bytes: data.length, width, height })
  }

  async showPartial() {}

  async finish() {
    return this.isStored ? 'complete' : 'empty'
  }

  async close() {}

  private get isStored() {
    return this.env.library.findMedia(this.job.id)?.state === 'complete'
  }
}
