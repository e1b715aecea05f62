import { useNavigation } from "expo-router"
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ConfirmDialog } from "./ConfirmDialog"

/** While `active`, asks before any way of leaving the screen throws typed text away. */
export function LeaveGuard({ active }: { active: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null)
  usePreventRemove(active, ({ data }) => setHeldAction(data.action))

  return (
    <ConfirmDialog
      visible={heldAction !== null}
      title={t("common.unsaved.title")}
      message={t("common.unsaved.body")}
      confirmLabel={t("common.unsaved.leave")}
      cancelLabel={t("common.unsaved.stay")}
      onCancel={() => setHeldAction(null)}
      onConfirm={() => {
        setHeldAction(null)
        if (heldAction) navigation.dispatch(heldAction)
      }}
    />
  )
}
