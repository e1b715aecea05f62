import { CheckForm } from "../components/check/CheckForm"
import { CheckResult } from "../components/check/CheckResult"
import { useMessageCheck } from "../hooks/use-message-check"

export default function CheckScreen() {
  const message = useMessageCheck()
  return message.result ? (
    <CheckResult message={message} result={message.result} />
  ) : (
    <CheckForm message={message} />
  )
}
