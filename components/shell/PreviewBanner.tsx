/** Only the web preview has one. */
export function PreviewBanner() {
  return null
}
