import Ban from "lucide-react-native/icons/ban"
import Check from "lucide-react-native/icons/check"
import Phone from "lucide-react-native/icons/phone"
import Search from "lucide-react-native/icons/search"
import { useTranslation } from "react-i18next"
import { useAnnouncement } from "../../hooks/use-announcement"
import { useSettings } from "../../hooks/use-settings"
import type { GuideStep } from "../../utils/guide-steps"
import { Badge } from "../ui/Badge"
import { Group } from "../ui/Group"
import { Text } from "../ui/Text"
import { CallList } from "./CallList"

const SECTIONS = {
  do: { tone: "success", icon: Check },
  dont: { tone: "danger", icon: Ban },
  verify: { tone: "warning", icon: Search },
  call: { tone: "accent", icon: Phone },
} as const

export function StepPage({ step }: { step: GuideStep }) {
  const { t } = useTranslation()
  const text = step[`text_${useSettings().language}`]
  const [headline, detail] = text.split("\n")
  useAnnouncement(text)
  return (
    <Group gap="lg">
      <Group>
        <Badge label={t(`guide.sections.${step.section}`)} {...SECTIONS[step.section]} />
        <Text variant="title">{headline}</Text>
        <Text variant="guide">{detail}</Text>
      </Group>
      {step.id === "now" && <CallList />}
    </Group>
  )
}
