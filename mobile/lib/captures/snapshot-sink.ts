import type { ReelRecord } from '@homecam/protocol'
import { withExifDate } from '@/lib/gallery/exif'
import { withFile } from '@/lib/platform/files/with-file'
import { mediaIdOf, phoneTimeOf } from './capture'
import type { Sink, SinkOwner } from './download'
import type { Environment } from './environment'
import { savePoster, startFileAnew } from './items'
import type { FileEvent } from './transitions'

const STORED: FileEvent = { type: 'file', file: { step: 'whole', state: 'complete', next: null } }

export class SnapshotSink implements Sink {
  readonly satisfied = false

  constructor(
    private env: Environment,
    private owner: SinkOwner
  ) {}

  async open() {
    return 0
  }

  async take(record: ReelRecord) {
    const { env, owner } = this
    const { capture } = owner
    if (record.kind === 'poster') return savePoster(env, capture, record)
    if (record.kind !== 'picture' || capture.file.step === 'whole') return
    const capturedAt = phoneTimeOf(capture, record.at)
    const data = withExifDate(record.data, capturedAt)
    const name = await startFileAnew(env, capture, capturedAt)
    await withFile(env.files, name, (file) => file.write(0, data))
    const [width, height] = record.shape
    env.library.updateMedia(mediaIdOf(capture), { bytes: data.length, width, height })
    owner.commit(STORED)
  }

  async showPartial() {}

  async finish() {
    if (this.owner.capture.file.step !== 'whole') return 'empty'
    // An earlier try may have failed before the gallery showed it.
    this.owner.commit(STORED)
    return 'complete'
  }

  async close() {}
}
