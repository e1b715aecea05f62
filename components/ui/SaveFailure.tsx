import { useTranslation } from "react-i18next"
import { Notice } from "./Notice"

export function SaveFailure({ visible }: { visible: boolean }) {
  const { t } = useTranslation()
  return visible ? <Notice tone="danger" message={t("common.saveFailed")} /> : null
}
