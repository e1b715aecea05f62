import { useTranslation } from "react-i18next"
import { useSaveSettings, useSettings } from "../../hooks/use-settings"
import { Choice } from "../ui/Choice"
import { SaveFailure } from "../ui/SaveFailure"

// Each in its own language, so that she can find hers whichever is showing.
const OPTIONS = [
  { value: "en", label: "English" },
  { value: "es", label: "Español" },
] as const

export function LanguageChoice() {
  const { t } = useTranslation()
  const save = useSaveSettings()
  return (
    <>
      <Choice
        label={t("settings.language")}
        options={OPTIONS}
        value={useSettings().language}
        onChange={(language) => void save.run({ language })}
      />
      <SaveFailure visible={save.failed} />
    </>
  )
}
