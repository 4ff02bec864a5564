export function thumbnailKey(deviceId: string) {
  return `thumbnail.${deviceId}`
}
