export {
  DAY_MS,
  deviceTypeSchema,
  encodePairingCode,
  isHomeNetworkHost,
  type DeviceType,
  type EndpointName,
  type Session,
} from '@homecam/protocol'
export { startCamera, type Camera, type CameraOptions } from './core/camera'
export { lockFolder, readJsonFile, writeJsonFile } from './disk/data-folder'
export { requestHandOver } from './device/hand-over'
export { callServer, ServerRefusal, type Call } from './api/call'
