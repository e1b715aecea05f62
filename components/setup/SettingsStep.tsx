import { useTranslation } from "react-i18next"
import { useIosSteps } from "../../hooks/use-setup"
import type { SetupStep } from "../../utils/ios-steps"
import { NumberedStep } from "../ui/NumberedStep"
import { SettingsPicture } from "./SettingsPicture"

/** One thing to do in the iPhone's settings, with a drawing of what to look for. */
export function SettingsStep({ number, step }: { number: number; step: SetupStep }) {
  const { t } = useTranslation()
  const { labels } = useIosSteps()
  return (
    <NumberedStep number={number} text={t(`setup.steps.${step.id}`, labels)}>
      {step.picture && <SettingsPicture picture={step.picture} />}
    </NumberedStep>
  )
}
