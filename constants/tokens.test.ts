import { PALETTE, TONES, TYPE } from "./tokens"

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

const PLAIN_GROUNDS = ["background", "surface", "sunken"]
const GROUNDS = [...PLAIN_GROUNDS, ...TONES.map((tone) => `${tone}Soft`)]
const TEXT_PAIRS = [
  ...GROUNDS.flatMap((ground) => [
    ["text", ground],
    ["muted", ground],
  ]),
  ...TONES.flatMap((tone) => [
    ...PLAIN_GROUNDS.map((ground) => [tone, ground]),
    [tone, `${tone}Soft`],
    ["onFill", tone],
  ]),
  ["text", "mark"],
]

describe.each(Object.entries(PALETTE))("the %s theme", (_name, colors) => {
  it.each(TEXT_PAIRS)("keeps %s on %s at a contrast of 7", (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(7)
  })

  it.each(PLAIN_GROUNDS)("shows the edge of a control on %s", (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3)
  })
})

it("sets no type under 16 points, body at 20 and the guide at 26", () => {
  expect(Math.min(...Object.values(TYPE).map(({ size }) => size))).toBeGreaterThan(15)
  expect([TYPE.body.size, TYPE.guide.size]).toEqual([20, 26])
})
