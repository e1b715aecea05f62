import { newPhone } from "../test-utils/phone"
import { startRealServer } from "../test-utils/real-server"

let server, holder, member, code

beforeEach(async () => {
  server = await startRealServer()
  holder = newPhone()
  member = newPhone()
  await holder.buyPlan("family.yearly")
  await holder.createShareCode()
  code = await holder.readFamilyCode()
})

const join = (phone, withCode = code) =>
  phone.joinFamily({ code: withCode, nickname: "Papá" })

async function members() {
  await holder.refreshEntitlement()
  return holder.readMembers()
}

it("tells the holder that the code is their own", async () => {
  await expect(join(holder)).rejects.toMatchObject({ kind: "ownCode" })
})

it("refuses a revoked or replaced code, and keeps the members", async () => {
  await join(member)
  await holder.createShareCode()
  await expect(join(newPhone())).rejects.toMatchObject({ kind: "codeNotValid" })

  const second = await holder.readFamilyCode()
  await holder.revokeShareCode(second)
  expect(await holder.readFamilyCode()).toBeNull()
  await expect(join(newPhone(), second)).rejects.toMatchObject({ kind: "codeNotValid" })
  expect(await members()).toHaveLength(1)
})

it("puts a removed member on Free, and keeps them from the same code", async () => {
  await join(member)
  await holder.removeMember((await members())[0].deviceId)
  expect(await holder.readMembers()).toEqual([])

  await member.launch()
  expect(await member.readPlanState()).toMatchObject({ plan: "free" })
  await expect(join(member)).rejects.toMatchObject({ kind: "codeNotValid" })
})

it("lets a member leave, and takes removing them afterwards as done", async () => {
  await join(member)
  const [{ deviceId }] = await members()
  await member.leaveFamily()
  expect(await member.readEntitlement()).toMatchObject({ plan: "free", familyCode: null })

  await holder.removeMember(deviceId)
  expect(await holder.readMembers()).toEqual([])
})

it("says when there have been too many wrong codes", async () => {
  const kinds = new Set()
  for (let tries = 0; tries < 12; tries++) {
    await join(member, "AAAAAAAA").catch((error) => kinds.add(error.kind))
  }
  expect([...kinds]).toEqual(["codeNotValid", "tooManyTries"])
})

it("changes nothing while the server is out of reach", async () => {
  await join(member)
  const [{ deviceId }] = await members()
  const before = [await holder.readPlanState(), await member.readPlanState()]
  server.down = true

  for (const attempt of [
    () => holder.createShareCode(),
    () => holder.revokeShareCode(code),
    () => holder.removeMember(deviceId),
    () => member.leaveFamily(),
    () => join(member),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ kind: "offline" })
  }
  expect([await holder.readPlanState(), await member.readPlanState()]).toEqual(before)
})
