import { inWorld, type World, type WorldOptions } from "./world"

/** A test with a backend and a browser of its own. */
export function flow(
  name: string,
  story: (world: World) => Promise<void>,
  options?: WorldOptions
) {
  it(name, () => inWorld(story, options))
}
