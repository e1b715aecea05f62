import { BillingError, type BillingService } from "../../types/billing"

const unavailable = () => Promise.reject(new BillingError("unavailable"))

/** For a release build that has no store behind it. It never issues a receipt. */
export const noStore: BillingService = {
  getProducts: unavailable,
  purchase: unavailable,
  restore: unavailable,
  onRenewal: () => () => {},
}
