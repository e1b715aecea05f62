import { createProgress } from "./progress"

function screen(isTTY) {
  const written = []
  return { written, isTTY, write: (text) => written.push(text) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it("redraws one line ten times a second at most, and clears it", () => {
  const terminal = screen(true)
  const progress = createProgress(terminal, 200)
  progress.update(1000, 50)
  progress.update(2000, 100)
  jest.advanceTimersByTime(100)
  progress.update(3000, 150)
  progress.clear()
  expect(terminal.written).toEqual([
    "\r\x1b[KChecked 1,000 texts (25%)",
    "\r\x1b[KChecked 3,000 texts (75%)",
    "\r\x1b[K",
  ])
})

it("writes nothing to a pipe", () => {
  const pipe = screen(false)
  const progress = createProgress(pipe)
  progress.update(1000, 50)
  progress.clear()
  expect(pipe.written).toEqual([])
})
