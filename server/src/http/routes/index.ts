import { accountRoutes } from './accounts'
import { alertRoutes } from './alerts'
import { clipRoutes } from './clips'
import { deviceRoutes } from './devices'
import { ringRoutes } from './rings'

export const routes = [
  ...accountRoutes,
  ...deviceRoutes,
  ...alertRoutes,
  ...ringRoutes,
  ...clipRoutes,
]
