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
import { useProblemMessage } from "../hooks/use-problem-message"

export default function JoinScreen() {
  const { t } = useTranslation("family")
  const router = useRouter()
  const form = useJoinForm()
  const { error, faultyField } = form
  const message = useProblemMessage(error)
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
        error={faultyField === "code" ? message : null}
        value={form.code}
        onChangeText={(code) => form.change({ code })}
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
        error={faultyField === "nickname" ? message : null}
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
