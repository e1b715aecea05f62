import { useRouter } from "expo-router"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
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
  const nicknameError = useProblemMessage(form.nicknameError)
  const [scanned, setScanned] = useState<string | null>(null)

  useEffect(() => {
    if (form.joined) router.dismissTo("/")
  }, [form.joined, router])

  return (
    <Screen title={t("join.title")}>
      <CodeScanner
        onCode={(code) => {
          setScanned(code)
          form.change({ code })
        }}
      />
      {scanned === form.code && !form.joinError && (
        <Notice tone="success" message={t("join.scanned")} />
      )}
      <Field
        label={t("code.title")}
        hint={t("join.codeHint")}
        value={form.code}
        onChangeText={(code) => form.change({ code })}
        onSubmitEditing={form.submit}
        aria-invalid={Boolean(form.joinError)}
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
        error={nicknameError}
        value={form.nickname}
        onChangeText={(nickname) => form.change({ nickname })}
        onSubmitEditing={form.submit}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="join"
      />
      <ProblemNotice error={form.joinError} />
      <Button label={t("join.action")} busy={form.busy} onPress={form.submit} />
      <LeaveGuard active={form.code !== "" && !form.joined} />
    </Screen>
  )
}
