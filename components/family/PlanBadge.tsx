import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { usePlan } from "../../hooks/use-plan"
import { Badge } from "../ui/Badge"

export function PlanBadge() {
  const { t } = useTranslation("family")
  const plan = usePlan().data?.plan
  if (!plan) return null
  return plan === "family" ? (
    <Badge label={t("plan.family")} tone="accent" icon={Users} />
  ) : (
    <Badge label={t("plan.free")} />
  )
}
