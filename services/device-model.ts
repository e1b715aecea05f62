import { getModel } from "react-native-device-info"

/** "iPhone 13 mini". The phone's own name is no use: iOS gives "iPhone" for every one. */
export const deviceModel = () => getModel()
