import type { FastifyRequest } from "fastify"
import { INSTALL_ID_HEADER, installIdSchema } from "../../contract"
import type { InstallHash } from "../database/schema"
import { Refusal } from "../refusal"
import { sha256 } from "../sha256"

export function installOf(request: Pick<FastifyRequest, "headers">): InstallHash {
  const installId = installIdSchema.safeParse(request.headers[INSTALL_ID_HEADER])
  if (!installId.success) throw new Refusal("install_id_required")
  return sha256(installId.data) as InstallHash
}
