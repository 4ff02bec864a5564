import type { Picture } from '@/lib/platform/rtc/types'

/** The picture on screen. A frozen one stays, to be marked with its age, until its successor shows. */
export class PictureSlot {
  shown: Picture | null = null
  private waiting: Picture | null = null
  private hasContent = false

  offer(picture: Picture) {
    this.waiting?.release()
    this.waiting = picture
    if (!this.hasContent) this.promote()
  }

  /** The newest picture has a live frame. */
  confirm() {
    this.hasContent = true
    if (this.waiting) this.promote()
  }

  clear() {
    this.promote()
    this.promote()
    this.hasContent = false
  }

  private promote() {
    this.shown?.release()
    this.shown = this.waiting
    this.waiting = null
  }
}
