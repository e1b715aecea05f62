import { randomUUID } from "node:crypto"

export const FAR_FUTURE = "2099-01-01T00:00:00.000Z"

export function localReceipt(changes = {}) {
  return {
    store: "local",
    purchaseId: randomUUID(),
    productId: "family.monthly",
    expiresAt: FAR_FUTURE,
    ...changes,
  }
}

/** One install of the app, calling a server over HTTP. */
export function newPhone(url: string, headers = {}, installId: string = randomUUID()) {
  async function call(method: string, path: string, json?: unknown) {
    const response = await fetch(url + path, {
      method,
      headers: {
        "x-install-id": installId,
        "content-type": "application/json",
        ...headers,
      },
      body: json === undefined ? undefined : JSON.stringify(json),
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const isJson = response.headers.get("content-type")?.includes("json")
    const body: any = isJson ? JSON.parse(bytes.toString()) : bytes
    return { status: response.status, headers: response.headers, body }
  }

  return {
    installId,
    call,
    get: (path: string) => call("GET", path),
    status: async () => (await call("GET", "/entitlement/status")).body,
    buy: (receipt = localReceipt()) => call("POST", "/entitlement/purchase", { receipt }),
    createCode: async (): Promise<string> =>
      (await call("POST", "/family/codes")).body.code,
    revoke: (code: string) => call("DELETE", `/family/codes/${encodeURIComponent(code)}`),
    join: (code: string, nickname = "Mum") =>
      call("POST", "/family/join", { code, nickname }),
    remove: (deviceId: string) => call("DELETE", `/family/members/${deviceId}`),
  }
}

/** A holder with a plan and a code, and members who have joined with it. */
export async function newFamily(url: string, memberCount = 0, receipt = localReceipt()) {
  const holder = newPhone(url)
  await holder.buy(receipt)
  const code = await holder.createCode()
  const members = []
  for (let seat = 1; seat <= memberCount; seat++) {
    const phone = newPhone(url)
    const { body } = await phone.join(code, `Relative ${seat}`)
    members.push({ ...phone, deviceId: body.deviceId as string })
  }
  return { holder, code, members, receipt }
}

export const refusal = (status: number, error: string) => ({ status, body: { error } })
