import { useQuery } from "@tanstack/react-query"
import type { ProductId } from "../contract"
import { billing, BILLING_IS_LOCAL } from "../services/billing"
import { buyPlan, restorePlan } from "../services/plan/purchases"
import { queryClient } from "./query-client"
import { useTask } from "./use-task"

export function useBilling() {
  const products = useQuery(
    { queryKey: ["server", "products"], queryFn: () => billing.getProducts() },
    queryClient
  )
  // One task for both, so that the screen shows the outcome of the latest only.
  const order = useTask((wanted: ProductId | "restore") =>
    wanted === "restore" ? restorePlan() : buyPlan(wanted)
  )
  return { products, order, isLocal: BILLING_IS_LOCAL }
}
