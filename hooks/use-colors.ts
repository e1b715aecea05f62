import { useColorScheme } from "react-native"
import { PALETTE, type Colors } from "../constants/tokens"

export function useColors(): Colors {
  return PALETTE[useColorScheme() === "dark" ? "dark" : "light"]
}
