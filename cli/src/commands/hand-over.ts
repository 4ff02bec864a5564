import { requestHandOver } from '@homecam/camera'

export async function runHandOver({ data }: { data: string }) {
  console.log(
    (await requestHandOver(data))
      ? 'The footage of earlier accounts now belongs to the account that this device is paired to.'
      : 'The hand-over is noted. The device carries it out as soon as it runs, and its log says so.'
  )
}
