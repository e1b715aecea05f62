import { Platform } from "react-native"

/** The web build: the same app, in a browser, where no real text is filtered. */
export const IS_PREVIEW = Platform.OS === "web"
