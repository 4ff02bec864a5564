import { existsSync } from 'node:fs'
import { lastLine, words } from '../media/ffmpeg'
import { SourceError, type Source } from './feed'
import { CONVERT_VIDEO, readWithFfmpeg } from './ffmpeg-feed'

export const USB_DEVICE = /^\/dev\/(video\d+|v4l\/by-(id|path)\/[\w.:+-]+)$/

/** USB 2 carries 720p at full speed only as MJPEG. The driver picks the nearest size it has. */
const MODES = [words('-input_format mjpeg -video_size 1280x720'), []]

export function usbSource(device: string): Source {
  return {
    label: device,
    async feed(sink, signal) {
      let errors = ''
      for (const mode of MODES) {
        if (!existsSync(device)) throw new SourceError('missing')
        const input = [...words('-f v4l2 -threads 1'), ...mode, '-i', device]
        const video = { stream: '0:v:0', options: CONVERT_VIDEO }
        errors = await readWithFfmpeg({ input, video }, sink, signal)
        if (!errors) return
      }
      throw new SourceError('failed', lastLine(errors))
    },
  }
}
