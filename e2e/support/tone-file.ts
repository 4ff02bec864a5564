import { ffmpeg } from './ffmpeg'
import type { Rig } from './rig'

export const TONE_HZ = 440

/** A tiny video with a steady tone. As a source it costs far less than a stand-in's scene. */
export async function toneFile(rig: Rig) {
  const file = rig.file('tone.mp4')
  const inputs = `-f lavfi -i testsrc2=s=320x180:r=10 -f lavfi -i sine=${TONE_HZ}:r=48000`
  const output = '-t 20 -pix_fmt yuv420p -preset ultrafast -g 10 -aac_coder fast'
  await ffmpeg([...`${inputs} ${output}`.split(' '), file])
  return file
}
