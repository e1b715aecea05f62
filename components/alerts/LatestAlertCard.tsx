import { useRouter } from "expo-router"
import BellRing from "lucide-react-native/icons/bell-ring"
import { useTranslation } from "react-i18next"
import { useAlerts } from "../../hooks/use-alerts"
import { useFormatDate } from "../../hooks/use-format-date"
import { useHasFamily } from "../../hooks/use-plan"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Group } from "../ui/Group"
import { Text } from "../ui/Text"

export function LatestAlertCard() {
  const { t } = useTranslation("family")
  const router = useRouter()
  const formatDate = useFormatDate()
  const latest = useAlerts().data?.[0]
  if (!useHasFamily() || !latest) return null
  return (
    <Card title={t("alerts.latest")} icon={BellRing}>
      <Group gap="xs">
        <Text variant="label">{latest.title}</Text>
        <Text variant="small" color="muted">
          {t("alerts.weekOf", { date: formatDate(latest.weekOf) })}
        </Text>
      </Group>
      <Button
        variant="secondary"
        label={t("alerts.read")}
        onPress={() => router.push("/alerts")}
      />
    </Card>
  )
}
