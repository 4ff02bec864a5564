import { accountRoutes } from './accounts'
import { alertRoutes } from './alerts'
import { deviceRoutes } from './devices'

export const routes = [...accountRoutes, ...deviceRoutes, ...alertRoutes]
