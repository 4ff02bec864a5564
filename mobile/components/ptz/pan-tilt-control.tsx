export function PanTiltControl(_: { overPicture?: boolean; onUse?(): void }) {
  return null
}
