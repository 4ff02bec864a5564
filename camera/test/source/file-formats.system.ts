import { test } from 'vitest'
import { CAMERA_CLIPS } from '../support/clips'
import { expectGoodFile } from '../support/watch-channel'

test.for(['plain', 'b-frames', 'g711', 'silent', 'rare-keyframes', 'five-megapixels'])(
  'a %s file plays rightly',
  async (name) => {
    await expectGoodFile(CAMERA_CLIPS[name])
  }
)
