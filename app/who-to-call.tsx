import { useTranslation } from "react-i18next"
import { CallList } from "../components/guide/CallList"
import { Screen } from "../components/ui/Screen"

export default function WhoToCallScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t("guide.sections.call")}>
      <CallList />
    </Screen>
  )
}
