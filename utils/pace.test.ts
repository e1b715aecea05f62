import { pace } from "./pace"

it("lets waiting work run once the thread has been held for a while, and no sooner", async () => {
  const clock = jest.spyOn(performance, "now").mockReturnValue(0)
  const touch = jest.fn()
  const breathe = pace()
  setTimeout(touch, 0)

  clock.mockReturnValue(7)
  await breathe()
  expect(touch).not.toHaveBeenCalled()

  clock.mockReturnValue(8)
  await breathe()
  expect(touch).toHaveBeenCalled()
  clock.mockRestore()
})
