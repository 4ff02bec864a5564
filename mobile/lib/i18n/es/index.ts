import { auth } from './auth'
import { captures } from './captures'
import { common } from './common'
import { devices } from './devices'
import { gallery } from './gallery'
import { live } from './live'
import { ptz } from './ptz'
import { ring } from './ring'
import { talk } from './talk'

export const es = { auth, captures, common, devices, gallery, live, ptz, ring, talk }
