import { pressButton } from '@homecam/camera/button'

export async function runRing({ data }: { data: string }) {
  await pressButton(data)
  console.log('The doorbell was pressed.')
}
