import { startElsewhere } from '../../../e2e/support/elsewhere'
import { Rig } from '../../../e2e/support/rig'

export async function setup({ provide }) {
  const rig = new Rig()
  provide('elsewhere', await startElsewhere(rig, { fsync: 'off' }))
  return () => rig.close()
}
