import { useRouter } from "expo-router"
import X from "lucide-react-native/icons/x"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { SetupQuestion } from "../components/setup/SetupQuestion"
import { SetupSteps } from "../components/setup/SetupSteps"
import { BackButton } from "../components/ui/BackButton"
import { Button } from "../components/ui/Button"
import { Screen } from "../components/ui/Screen"

export default function SetupScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const [asking, setAsking] = useState(false)
  const goHome = () => router.dismissTo("/")

  if (asking) return <SetupQuestion onBack={() => setAsking(false)} onAnswered={goHome} />
  return (
    <Screen
      title={t("setup.title")}
      header={
        router.canGoBack() ? (
          <BackButton />
        ) : (
          <BackButton label={t("setup.skip")} icon={X} />
        )
      }
      footer={
        <Button pinned label={t("setup.checkAgain")} onPress={() => setAsking(true)} />
      }
    >
      <SetupSteps />
    </Screen>
  )
}
