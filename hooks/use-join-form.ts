import { useState } from "react"
import { nicknameSchema, normalizeShareCode, shareCodeSchema } from "../contract"
import { deviceModel } from "../services/device-model"
import { joinFamily } from "../services/plan/family"
import { isProblem, Problem } from "../types/problem"
import { useTask } from "./use-task"

/** A slip that the phone can see costs no request, and none of the few tries allowed. */
async function checkAndJoin(typed: { code: string; nickname: string }) {
  const code = shareCodeSchema.safeParse(normalizeShareCode(typed.code)).data
  if (!code) throw new Problem("codeNotValid")
  const nickname = nicknameSchema.safeParse(typed.nickname).data
  if (!nickname) throw new Problem("nicknameNotValid")
  await joinFamily({ code, nickname })
}

export function useJoinForm() {
  const [typed, setTyped] = useState({ code: "", nickname: deviceModel() })
  const { mutate, reset, error, isPending, isSuccess } = useTask(checkAndJoin)
  const isAboutName = isProblem(error, "nicknameNotValid")
  return {
    ...typed,
    change(changes: Partial<typeof typed>) {
      setTyped((earlier) => ({ ...earlier, ...changes }))
      if (error) reset()
    },
    submit() {
      if (!isPending) mutate(typed)
    },
    busy: isPending,
    joined: isSuccess,
    nicknameError: isAboutName ? error : null,
    joinError: isAboutName ? null : error,
  }
}
