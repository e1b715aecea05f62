import { axeFindings, layoutFaults } from "./harness/audit"
import { flow } from "./harness/flow"
import { tour } from "./tour"

const SMALL = { width: 320, height: 568 }

async function faultsOnTour(phone, language, audit) {
  const faults = []
  await tour(phone, language, async (screen) => {
    faults.push(...(await audit(phone)).map((fault) => `${screen}: ${fault}`))
  })
  return faults
}

flow("axe finds nothing serious in English, in the light theme", async ({ newPhone }) => {
  const phone = await newPhone({ reducedMotion: "reduce" })
  expect(await faultsOnTour(phone, "en", axeFindings)).toEqual([])
})

flow("axe finds nothing serious in Spanish, in the dark theme", async ({ newPhone }) => {
  const phone = await newPhone({
    locale: "es-US",
    colorScheme: "dark",
    reducedMotion: "reduce",
  })
  expect(await faultsOnTour(phone, "es", axeFindings)).toEqual([])
})

flow(
  "no text is clipped at 320 pt, in Spanish, at twice the size",
  async ({ newPhone }) => {
    const phone = await newPhone({
      locale: "es-US",
      viewport: SMALL,
      textScale: 2,
      reducedMotion: "reduce",
    })
    expect(await faultsOnTour(phone, "es", layoutFaults)).toEqual([])

    const body = phone.text(/Sus mensajes se revisan/)
    expect(await body.evaluate((text) => getComputedStyle(text).fontSize)).toBe("40px")
    // The audit does notice a box that is too small for its words.
    await body.evaluate((text) => (text.style.height = "40px"))
    expect(await layoutFaults(phone)).toEqual([expect.stringMatching(/^clipped: .*Sus/)])
  }
)

flow(
  "no text is clipped at 320 pt, in English, at the usual size",
  async ({ newPhone }) => {
    const phone = await newPhone({ viewport: SMALL, reducedMotion: "reduce" })
    expect(await faultsOnTour(phone, "en", layoutFaults)).toEqual([])
  }
)
