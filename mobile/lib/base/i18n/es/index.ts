import { alerts } from './alerts'
import { auth } from './auth'
import { captures } from './captures'
import { card } from './card'
import { cloud } from './cloud'
import { common } from './common'
import { devices } from './devices'
import { gallery } from './gallery'
import { live } from './live'
import { playback } from './playback'
import { ptz } from './ptz'
import { ring } from './ring'
import { talk } from './talk'

export const es = {
  alerts,
  auth,
  captures,
  card,
  cloud,
  common,
  devices,
  gallery,
  live,
  playback,
  ptz,
  ring,
  talk,
}
