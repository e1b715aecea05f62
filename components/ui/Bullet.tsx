import { StyleSheet, View } from "react-native"
import { SPACE } from "../../constants/tokens"
import { Text } from "./Text"

export function Bullet({ text, note }: { text: string; note?: string }) {
  return (
    <View style={styles.row}>
      <Text variant="label" color="accent" aria-hidden style={styles.dot}>
        •
      </Text>
      <View style={styles.words}>
        <Text>{text}</Text>
        {note ? (
          <Text variant="small" color="muted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  words: { flex: 1 },
  dot: { flexShrink: 0 },
})
