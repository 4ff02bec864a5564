import { ffmpeg } from './ffmpeg'

const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right']
const LIT_TOP_LEFT =
  'testsrc2=s=960x540:r=10:d=4,lutyuv=y=val/4,drawbox=w=iw/2:h=ih/2:c=white:t=fill'

/** A moving 960×540 picture that is white in its top left quarter, which shows how it is turned. */
export async function writeLitSource(file: string) {
  const encoder = ['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '10', '-pix_fmt', 'yuv420p']
  await ffmpeg(['-f', 'lavfi', '-i', LIT_TOP_LEFT, ...encoder, file])
  return file
}

export async function litCorner(file: string, input?: Buffer) {
  const output = ['-vf', 'scale=2:2:flags=area,format=gray', '-frames:v', '1', '-f', 'rawvideo']
  const { stdout } = await ffmpeg(['-i', file, ...output, '-'], input)
  return CORNERS.filter((_, index) => stdout[index]! > 160).join()
}
