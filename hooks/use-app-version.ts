import { appVersion } from "../services/app-version"

export const useAppVersion = () => appVersion()
