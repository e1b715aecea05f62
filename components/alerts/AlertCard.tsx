import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { RADIUS, SPACE } from "../../constants/tokens"
import type { Alert } from "../../hooks/use-alerts"
import { useColors } from "../../hooks/use-colors"
import { useFormatDate } from "../../hooks/use-format-date"
import { Card } from "../ui/Card"
import { Group } from "../ui/Group"
import { Text } from "../ui/Text"

export function AlertCard({ alert }: { alert: Alert }) {
  const { t } = useTranslation("family")
  const colors = useColors()
  const formatDate = useFormatDate()
  return (
    <Card>
      <Group gap="xs">
        <Text variant="heading">{alert.title}</Text>
        <Text variant="small" color="muted">
          {t("alerts.weekOf", { date: formatDate(alert.weekOf) })}
        </Text>
      </Group>
      <Text>{alert.body}</Text>
      <View style={[styles.bubble, { backgroundColor: colors.sunken }]}>
        <Text variant="tag" color="warning">
          {t("alerts.example")}
        </Text>
        <Text>{alert.example}</Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  bubble: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderBottomLeftRadius: SPACE.xs,
  },
})
