/** The app has one notification at most: scheduling another takes its place. */
export interface Notifications {
  isPermitted(): Promise<boolean>
  requestPermission(): Promise<boolean>
  schedule(time: Date, content: { title: string; body: string }): Promise<void>
  cancel(): Promise<void>
  /** Also reports the tap that launched the app. Returns how to stop. */
  onTap(listener: () => void): () => void
}
