import type { Database } from "./database/schema"
import type { ReceiptVerifier } from "./plans/receipt-verifier"

/** What the server's rules act on. */
export interface Backend {
  db: Database
  verifier: ReceiptVerifier
  now(): Date
}
