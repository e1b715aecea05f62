import path from "node:path"
import { inWorld } from "./harness/world"
import { tour } from "./tour"

const FOLDER = path.join(__dirname, "../docs/screenshots")

const SETS = [
  { language: "en", colorScheme: "light", screens: ["setup", "home", "check-scam"] },
  { language: "es", colorScheme: "dark", screens: ["guide-reach"] },
] as const

void inWorld(async ({ newPhone }) => {
  for (const { language, colorScheme, screens } of SETS) {
    const phone = await newPhone({
      locale: `${language}-US`,
      colorScheme,
      reducedMotion: "reduce",
      deviceScaleFactor: 1.5,
    })
    await tour(phone, language, async (screen) => {
      if (!screens.some((wanted) => wanted === screen)) return
      const file = path.join(FOLDER, `${screen.split("-")[0]}.png`)
      await phone.page.mouse.move(0, 0)
      await phone.page.screenshot({ path: file, animations: "disabled" })
      console.log(path.relative(process.cwd(), file))
    })
  }
})
