import { IS_PREVIEW } from "../../constants/preview"
import type { BillingService } from "../../types/billing"
import { localBilling } from "./local-billing"
import { noStore } from "./no-store"

export const BILLING_IS_LOCAL = __DEV__ || IS_PREVIEW

/** A real store's service goes in the place of `noStore`. */
export const billing: BillingService = BILLING_IS_LOCAL ? localBilling : noStore
