import { useRouter } from "expo-router"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import { useContacts } from "../../hooks/use-contacts"
import { useSettings } from "../../hooks/use-settings"
import { describePhone } from "../../utils/phone-number"
import { Button } from "../ui/Button"
import { Group } from "../ui/Group"
import { CallButton } from "./CallButton"

/** A call button for each trusted contact. */
export function TrustedCalls({ editable = false }: { editable?: boolean }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { language } = useSettings()
  return useContacts().contacts.map(({ id, name, phone }) => {
    const { number, country } = describePhone(phone, language)
    return (
      <Group key={id} gap="xs">
        <CallButton name={name} number={number} note={country} />
        {editable && (
          <Button
            label={t("contacts.edit")}
            accessibilityLabel={t("contacts.editLabel", { name })}
            variant="plain"
            icon={Pencil}
            onPress={() => router.navigate({ pathname: "/contact", params: { id } })}
            style={{ alignSelf: "flex-end" }}
          />
        )}
      </Group>
    )
  })
}
