import { useRouter } from "expo-router"
import EyeOff from "lucide-react-native/icons/eye-off"
import ListChecks from "lucide-react-native/icons/list-checks"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { TestTextCard } from "../components/help/TestTextCard"
import { Bullet } from "../components/ui/Bullet"
import { Button } from "../components/ui/Button"
import { Card } from "../components/ui/Card"
import { LinkRow } from "../components/ui/LinkRow"
import { Screen } from "../components/ui/Screen"
import { Text } from "../components/ui/Text"
import { useIosSteps } from "../hooks/use-setup"

const UNSEEN = ["imessage", "contacts", "answered", "pictures"] as const

export default function HelpScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const { labels } = useIosSteps()
  return (
    <Screen title={t("help.title")}>
      <LinkRow
        icon={ListChecks}
        label={t("help.setup")}
        onPress={() => router.navigate("/setup")}
      />
      <TestTextCard />
      <Card icon={EyeOff} title={t("help.blind.title")}>
        {UNSEEN.map((id) => (
          <Bullet key={id} text={t(`help.blind.${id}`)} />
        ))}
        <Text>{t("help.blind.advice")}</Text>
        <Button
          label={t("check.title")}
          variant="secondary"
          onPress={() => router.navigate("/check")}
        />
      </Card>
      <Card tone="warning" icon={TriangleAlert} title={t("help.offload.title")}>
        <Text>{t("help.offload.body", labels)}</Text>
      </Card>
    </Screen>
  )
}
