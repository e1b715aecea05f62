import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import QRCode from "react-native-qrcode-svg"
import { MAX_FONT_SIZE, PALETTE, RADIUS, SPACE } from "../../constants/tokens"
import { Text } from "../ui/Text"

const QR_SIZE = 232
/** Scanners need dark on light, so the QR keeps the light theme's colours. */
const { text: INK, onFill: PAPER } = PALETTE.light

/** The code in two groups of four, which are easy to read out, and as a QR. */
export function ShareCode({ code }: { code: string }) {
  const { t } = useTranslation("family")
  const spelled = t("code.spelled", { code: [...code].join(" ") })
  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label={spelled} style={styles.code}>
        <Text variant="label" style={styles.group}>
          {code.slice(0, 4)}
        </Text>
        <Text variant="label" style={styles.group}>
          {code.slice(4)}
        </Text>
      </View>
      <View accessible role="img" aria-label={t("code.qr")} style={styles.qr}>
        <QRCode
          value={code}
          size={QR_SIZE}
          quietZone={SPACE.xxl}
          color={INK}
          backgroundColor={PAPER}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", gap: SPACE.md },
  code: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    alignSelf: "stretch",
    columnGap: SPACE.lg,
  },
  group: { fontSize: MAX_FONT_SIZE, lineHeight: MAX_FONT_SIZE * 1.2, letterSpacing: 1 },
  qr: { borderRadius: RADIUS.control, overflow: "hidden" },
})
