import BellRing from "lucide-react-native/icons/bell-ring"
import { useTranslation } from "react-i18next"
import { IS_PREVIEW } from "../../constants/preview"
import { useAlertNotifications } from "../../hooks/use-alert-notifications"
import { useHasFamily } from "../../hooks/use-plan"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Notice } from "../ui/Notice"
import { ProblemNotice } from "../ui/ProblemNotice"
import { SwitchRow } from "../ui/SwitchRow"

export function AlertSettings() {
  const { t } = useTranslation(["family", "translation"])
  const { on, refused, set, error, openSettings } = useAlertNotifications()
  const hasFamily = useHasFamily()
  return (
    <Card title={t("alerts.title")} icon={BellRing}>
      <SwitchRow
        label={t("alerts.notify")}
        hint={t(hasFamily ? "alerts.notifyHint" : "plan.familyOnly")}
        value={on}
        onChange={set}
      />
      {on && IS_PREVIEW && <Notice message={t("alerts.notInPreview")} />}
      {refused && <Notice tone="warning" message={t("alerts.refused")} />}
      {refused && !IS_PREVIEW && (
        <Button
          variant="secondary"
          label={t("translation:setup.openSettings")}
          onPress={openSettings}
        />
      )}
      <ProblemNotice error={error} />
    </Card>
  )
}
