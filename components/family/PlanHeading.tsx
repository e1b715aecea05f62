import { StyleSheet, View } from "react-native"
import { SPACE } from "../../constants/tokens"
import { Text } from "../ui/Text"
import { PlanBadge } from "./PlanBadge"

/** A tab's title, with the plan's badge beside it where there is room. */
export function PlanHeading({ title }: { title: string }) {
  return (
    <View style={styles.heading}>
      <Text variant="title">{title}</Text>
      <View>
        <PlanBadge />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
})
