import { startElsewhere } from '../../../e2e/support/elsewhere'
import { Rig } from '../../../e2e/support/rig'

export async function setup({ provide }) {
  const rig = new Rig()
  provide('elsewhere', await startElsewhere(rig, { fsync: 'off' }))
  return async () => {
    // SeaweedFS takes long over a tidy stop, and its data is not wanted.
    await rig.programs.find(({ options }) => options.name === 'SeaweedFS')!.kill()
    await rig.close()
  }
}
