import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type ScrollView } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated from "react-native-reanimated"
import { GuideHeader } from "../components/guide/GuideHeader"
import { StepPage } from "../components/guide/StepPage"
import { Button } from "../components/ui/Button"
import { Progress } from "../components/ui/Progress"
import { Screen } from "../components/ui/Screen"
import { SPACE } from "../constants/tokens"
import { useGoBack } from "../hooks/use-go-back"
import { useSwipe } from "../hooks/use-swipe"
import { GUIDE_STEPS } from "../utils/guide-steps"

export default function GuideScreen() {
  const { t } = useTranslation()
  const close = useGoBack()
  const scroll = useRef<ScrollView>(null)
  const [index, setIndex] = useState(0)
  const step = GUIDE_STEPS[index]
  const isLast = index === GUIDE_STEPS.length - 1

  const { gesture, slide, turn } = useSwipe((direction) => {
    if (!GUIDE_STEPS[index + direction]) return false
    setIndex(index + direction)
    scroll.current?.scrollTo({ y: 0, animated: false })
    return true
  })

  return (
    <Screen
      scrollRef={scroll}
      header={<GuideHeader order={step.order} />}
      footer={
        <View style={styles.row}>
          <Button
            label={t("common.back")}
            variant="secondary"
            pinned
            style={styles.back}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <Button
            label={t(isLast ? "guide.finish" : "common.next")}
            pinned
            style={styles.next}
            onPress={isLast ? close : () => turn(1)}
          />
        </View>
      }
    >
      <Progress done={step.order} total={GUIDE_STEPS.length} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.page, slide]}>
          <StepPage step={step} />
        </Animated.View>
      </GestureDetector>
    </Screen>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  row: { flexDirection: "row", gap: SPACE.sm },
  back: { flex: 2 },
  next: { flex: 3 },
})
