import { useTranslation } from "react-i18next"
import { problemKind } from "../types/problem"

export function useProblemMessage(error: Error | null): string | null {
  const { t } = useTranslation("family")
  return error && t(`problems.${problemKind(error)}`)
}
