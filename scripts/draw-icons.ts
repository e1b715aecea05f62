import path from "node:path"
import { launchChromium } from "./chromium"

const TEAL = "#0E6B6C"
const CREAM = "#FFF8F0"

/** A shield that holds a speech bubble. Only the App Store icon has square corners. */
const icon = (cornerRadius: number) => `
  <svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="${TEAL}" />
    <path fill="${CREAM}" stroke="${CREAM}" stroke-width="48" stroke-linejoin="round"
      d="M512 176C590 232 680 262 780 266V520C780 680 672 790 512 852
         C352 790 244 680 244 520V266C344 262 434 232 512 176Z" />
    <path fill="${TEAL}" stroke="${TEAL}" stroke-width="20" stroke-linejoin="round"
      d="M420 376H604A72 72 0 0 1 676 448V524A72 72 0 0 1 604 596H500L420 668V596
         A72 72 0 0 1 348 524V448A72 72 0 0 1 420 376Z" />
    <path fill="none" stroke="${CREAM}" stroke-width="36" stroke-linecap="round"
      d="M426 450H598M426 522H542" />
  </svg>`

const FILES = [
  { name: "icon.png", size: 1024, cornerRadius: 0 },
  { name: "splash-icon.png", size: 512, cornerRadius: 230 },
  { name: "favicon.png", size: 48, cornerRadius: 230 },
]

async function drawIcons() {
  const browser = await launchChromium()
  for (const { name, size, cornerRadius } of FILES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(icon(cornerRadius))
    await page.screenshot({
      path: path.join(__dirname, "../assets", name),
      omitBackground: cornerRadius > 0,
    })
  }
  await browser.close()
}

void drawIcons()
