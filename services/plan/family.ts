import { FREE_STATUS, type JoinRequest } from "../../contract"
import { isProblem, type ProblemKind } from "../../types/problem"
import { backend } from "../api/backend"
import { writeFamilyCode } from "../secrets"
import { inPlanTurn } from "./entitlement"
import { deleteMember, readEntitlement, writeStatus } from "./entitlement-records"

/** What is already gone, perhaps at the hand of another phone, counts as deleted. */
const unless = (gone: ProblemKind) => (error: unknown) => {
  if (!isProblem(error, gone)) throw error
}

/** Takes the place of the earlier code. Members stay. */
export const createShareCode = () =>
  inPlanTurn(async () => writeFamilyCode((await backend.createCode()).code))

export const revokeShareCode = (code: string) =>
  inPlanTurn(async () => {
    await backend.revokeCode(code).catch(unless("codeNotValid"))
    await writeFamilyCode(null)
  })

export const removeMember = (deviceId: string) =>
  inPlanTurn(async () => {
    await backend.removeMember(deviceId).catch(unless("memberGone"))
    await deleteMember(deviceId)
  })

export const joinFamily = (request: JoinRequest) =>
  inPlanTurn(async () => writeStatus(await backend.join(request)))

export const leaveFamily = () =>
  inPlanTurn(async () => {
    const deviceId = (await readEntitlement())?.deviceId
    if (!deviceId) return
    await backend.removeMember(deviceId).catch(unless("memberGone"))
    await writeStatus(FREE_STATUS)
  })
