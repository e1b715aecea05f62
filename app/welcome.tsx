import { useRouter } from "expo-router"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { GuideButton } from "../components/home/GuideButton"
import { BackButton } from "../components/ui/BackButton"
import { Button } from "../components/ui/Button"
import { Group } from "../components/ui/Group"
import { Progress } from "../components/ui/Progress"
import { SaveFailure } from "../components/ui/SaveFailure"
import { Screen } from "../components/ui/Screen"
import { Text } from "../components/ui/Text"
import { Artwork, type Scene } from "../components/welcome/Artwork"
import { LanguagePage } from "../components/welcome/LanguagePage"
import { useSaveSettings } from "../hooks/use-settings"

const PANELS: Scene[] = ["filtered", "kept", "private"]

export default function WelcomeScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const save = useSaveSettings()
  const [page, setPage] = useState(0)
  if (page === 0) return <LanguagePage onContinue={() => setPage(1)} />

  const panel = PANELS[page - 1]
  const isLast = page === PANELS.length

  // Saved before the set-up steps: iOS may close the app while she is in its settings.
  async function finish() {
    if (await save.run({ onboardingDone: true })) router.replace("/setup")
  }

  return (
    <Screen
      key={panel}
      header={<BackButton onPress={() => setPage(page - 1)} />}
      footer={
        <Button
          pinned
          label={t(isLast ? "welcome.setUp" : "common.next")}
          onPress={isLast ? finish : () => setPage(page + 1)}
        />
      }
    >
      <SaveFailure visible={save.failed} />
      {save.failed ? <GuideButton /> : <Artwork scene={panel} />}
      <Group gap="sm">
        <Progress done={page} total={PANELS.length} />
        <Text variant="tag" color="muted">
          {t("common.stepOf", { number: page, total: PANELS.length })}
        </Text>
        <Text variant="title">{t(`welcome.panels.${panel}.title`)}</Text>
        <Text>{t(`welcome.panels.${panel}.body`)}</Text>
      </Group>
    </Screen>
  )
}
