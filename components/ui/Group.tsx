import type { ReactNode } from "react"
import { View } from "react-native"
import { SPACE } from "../../constants/tokens"

/** Things that belong together, closer than a screen spaces its parts. */
export function Group({
  gap = "md",
  children,
}: {
  gap?: keyof typeof SPACE
  children: ReactNode
}) {
  return <View style={{ gap: SPACE[gap] }}>{children}</View>
}
