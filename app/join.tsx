import { useRouter } from "expo-router"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import type { TextInput } from "react-native"
import { CodeScanner } from "../components/family/CodeScanner"
import { Button } from "../components/ui/Button"
import { Field } from "../components/ui/Field"
import { LeaveGuard } from "../components/ui/LeaveGuard"
import { Notice } from "../components/ui/Notice"
import { ProblemNotice } from "../components/ui/ProblemNotice"
import { Screen } from "../components/ui/Screen"
import { useJoinForm } from "../hooks/use-join-form"
import { usePlan } from "../hooks/use-plan"
import { useProblemMessage } from "../hooks/use-problem-message"
import { withoutInvitation } from "../utils/invitation"

export default function JoinScreen() {
  const { t } = useTranslation("family")
  const router = useRouter()
  const form = useJoinForm()
  const { error, faultyField } = form
  const problem = useProblemMessage(error)
  const isHolder = usePlan().data?.role === "holder"
  const codeInput = useRef<TextInput>(null)
  const [scanned, setScanned] = useState<string | null>(null)

  useEffect(() => {
    if (form.joined) router.dismissTo("/")
  }, [form.joined, router])

  // With large text the code is a screen above the button, so its error must come into view.
  useEffect(() => {
    if (faultyField === "code") codeInput.current?.focus()
  }, [faultyField])

  return (
    <Screen title={t("join.title")}>
      {isHolder && <Notice message={t("join.ownPlanFirst")} />}
      <CodeScanner
        onCode={(code) => {
          setScanned(code)
          form.change({ code })
        }}
      />
      {scanned === form.code && !error && (
        <Notice tone="success" message={t("join.scanned")} />
      )}
      <Field
        label={t("code.title")}
        hint={t("join.codeHint")}
        ref={codeInput}
        error={faultyField === "code" ? problem?.message : null}
        advice={problem?.advice}
        value={form.code}
        onChangeText={(text) => form.change({ code: withoutInvitation(text) })}
        onSubmitEditing={form.submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="join"
      />
      <Field
        label={t("join.nickname")}
        hint={t("join.nicknameHint")}
        error={faultyField === "nickname" ? problem?.message : null}
        value={form.nickname}
        onChangeText={(nickname) => form.change({ nickname })}
        onSubmitEditing={form.submit}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="join"
      />
      <ProblemNotice error={faultyField ? null : error} />
      <Button label={t("join.action")} busy={form.busy} onPress={form.submit} />
      <LeaveGuard active={form.code !== "" && !form.joined} />
    </Screen>
  )
}
