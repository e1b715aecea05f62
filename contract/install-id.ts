import { z } from "zod"

/** The install id is a phone's only credential, so it travels in a header, never a URL. */
export const INSTALL_ID_HEADER = "x-install-id"

export const installIdSchema = z.guid().toLowerCase()
