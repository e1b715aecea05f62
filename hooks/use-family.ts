import {
  createShareCode,
  leaveFamily,
  removeMember,
  revokeShareCode,
} from "../services/plan/family"
import { shareText } from "../services/share"
import { useTask } from "./use-task"

type CodeChange = { to: "new" } | { to: "revoked"; code: string }

export const useChangeCode = () =>
  useTask((change: CodeChange) =>
    change.to === "new" ? createShareCode() : revokeShareCode(change.code)
  )

export const useShareText = () => useTask(shareText)
export const useRemoveMember = () => useTask(removeMember)
export const useLeaveFamily = () => useTask(leaveFamily)
