import { useMutation } from "@tanstack/react-query"
import { queryClient } from "./query-client"

/** Something that the user asks for. It stays pending until the screen has its result. */
export function useTask<Result, Input = void>(task: (input: Input) => Promise<Result>) {
  return useMutation({ mutationFn: (input: Input) => task(input) }, queryClient)
}
