import { Gesture } from "react-native-gesture-handler"
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"

const START_DISTANCE = 24
const TURN_DISTANCE = 60
const SLIDE = 48

export type Direction = 1 | -1

/** Turns pages by a swipe or by `turn`. Reanimated skips the slide under Reduce Motion. */
export function useSwipe(onTurn: (direction: Direction) => boolean) {
  const offset = useSharedValue(0)

  function turn(direction: Direction) {
    if (!onTurn(direction)) return
    offset.set(direction * SLIDE)
    offset.set(withTiming(0, { duration: 220 }))
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= TURN_DISTANCE) {
        turn(translationX < 0 ? 1 : -1)
      }
    })

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  return { gesture, slide, turn }
}
