import { AlertSettings } from "../alerts/AlertSettings"
import { CallLabelsLink } from "../call-labels/CallLabelsLink"
import { Group } from "../ui/Group"
import { UpdateSettings } from "../updates/UpdateSettings"
import { FamilyLink } from "./FamilyLink"

export function FamilySettings() {
  return (
    <>
      <UpdateSettings />
      <AlertSettings />
      <Group>
        <CallLabelsLink />
        <FamilyLink to="plans" />
      </Group>
    </>
  )
}
