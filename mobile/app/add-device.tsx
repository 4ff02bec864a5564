export { AddDeviceScreen as default } from '@/components/pairing/add-device-screen'
