import { useTranslation } from "react-i18next"
import { StyleSheet, Switch, View } from "react-native"
import { MIN_TARGET, SPACE } from "../../constants/tokens"
import { useColors } from "../../hooks/use-colors"
import { useLayout } from "../../hooks/use-layout"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface Props {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** The words toggle it too, and its state is spelled out under the switch. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Props) {
  const { t } = useTranslation()
  const colors = useColors()
  const { largeText } = useLayout()
  return (
    <View style={[styles.frame, !largeText && styles.row]}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.words, !largeText && styles.beside]}
      >
        <Text variant="label">{label}</Text>
        {hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Touchable>
      <View style={[styles.control, largeText && styles.row]}>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: colors.accent, false: colors.outline }}
          ios_backgroundColor={colors.outline}
          style={styles.switch}
          {...{ activeThumbColor: colors.onFill }}
        />
        <Text variant="tag" color="muted" aria-hidden>
          {t(value ? "common.on" : "common.off")}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.md },
  row: { flexDirection: "row", alignItems: "center", columnGap: SPACE.md },
  words: { justifyContent: "center", gap: SPACE.xs },
  beside: { flex: 1 },
  control: { minHeight: MIN_TARGET, alignItems: "center", gap: SPACE.xs },
  switch: { height: 31 },
})
