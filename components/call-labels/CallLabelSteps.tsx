import { useTranslation } from "react-i18next"
import { IS_PREVIEW } from "../../constants/preview"
import { useCallLabelSteps, useOpenCallSettings } from "../../hooks/use-call-labels"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { NumberedStep } from "../ui/NumberedStep"

export function CallLabelSteps() {
  const { t } = useTranslation("family")
  const steps = useCallLabelSteps()
  const open = useOpenCallSettings()
  return (
    <Card title={t("calls.steps.title")}>
      {steps.map((step, index) => (
        <NumberedStep key={step} number={index + 1} text={step} />
      ))}
      {!IS_PREVIEW && <Button label={t("openSettings")} onPress={open.mutate} />}
    </Card>
  )
}
