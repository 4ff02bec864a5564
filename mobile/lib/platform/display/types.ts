import type { Unsubscribe } from '@homecam/protocol'

/** What Live View needs of the display, which differs between a phone and a browser. */
export interface Display {
  /** Returns the way out. `onDismiss` is called when the system's Back or Escape asks to leave. */
  enterFullScreen(options: { landscape: boolean; onDismiss(): void }): Unsubscribe
  /** Reports signs of a user that reach no control: a moving mouse, or a key. */
  onActivity(listener: () => void): Unsubscribe
  /** Whether the user is somewhere that would be lost if the controls went away. */
  needsControls(): Promise<boolean>
  /** Stands in for the wake lock, which a page at plain HTTP lacks. */
  playWakeVideo(): Unsubscribe
}
