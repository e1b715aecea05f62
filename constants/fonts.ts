import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { FONT } from "./tokens"

export const FONT_FILES = {
  [FONT.regular]: Inter_400Regular,
  [FONT.strong]: Inter_600SemiBold,
}
