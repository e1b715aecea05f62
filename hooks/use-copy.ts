import { useState } from "react"
import { writeClipboard } from "../services/clipboard"
import { useAction } from "./use-action"

export function useCopy(text: string) {
  const [copied, setCopied] = useState(false)
  const { run, failed } = useAction(() => writeClipboard(text))
  return { copy: () => void run().then(setCopied), copied, failed }
}
