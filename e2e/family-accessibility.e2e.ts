import { familyTour } from "./family-tour"
import { axeFindings, layoutFaults } from "./harness/audit"
import { flow } from "./harness/flow"

const SMALL = { width: 320, height: 568 }

for (const [name, language, options] of [
  ["in English, in the light theme", "en", { viewport: SMALL }],
  [
    "in Spanish, in the dark theme, at twice the size",
    "es",
    { viewport: SMALL, colorScheme: "dark", textScale: 2 },
  ],
]) {
  flow(
    `the Family screens pass axe and clip no text at 320 pt, ${name}`,
    async (world) => {
      const faults = []
      await familyTour(
        world,
        language,
        { ...options, reducedMotion: "reduce" },
        async (screen, phone) => {
          const found = [...(await axeFindings(phone)), ...(await layoutFaults(phone))]
          faults.push(...found.map((fault) => `${screen}: ${fault}`))
        }
      )
      expect(faults).toEqual([])
    }
  )
}
