export { findDevice } from './device-list'
export { useDevice } from './use-device'
export { useDevices } from './use-devices'
