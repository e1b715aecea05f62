import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { RADIUS, SPACE } from "../../constants/tokens"
import type { Alert } from "../../hooks/use-alerts"
import { useColors } from "../../hooks/use-colors"
import { Card } from "../ui/Card"
import { Text } from "../ui/Text"
import { AlertTitle } from "./AlertTitle"

export function AlertCard({ alert }: { alert: Alert }) {
  const { t } = useTranslation("family")
  const colors = useColors()
  return (
    <Card>
      <AlertTitle alert={alert} variant="heading" />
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
