jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"))
jest.mock("react-native-device-info", () =>
  require("react-native-device-info/jest/react-native-device-info-mock")
)
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
)
