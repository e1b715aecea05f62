import { useState } from "react"
import { MAX_TEXT_LENGTH } from "../engine"
import { readClipboard } from "../services/clipboard"
import { ruleFiles } from "../services/rule-files"
import { explainVerdict, type Explanation } from "../utils/explain-verdict"
import { useAction } from "./use-action"

/** The text lives in this hook's state alone, and goes when the screen closes. */
export function useMessageCheck() {
  const [draft, setDraft] = useState({ text: "", cut: false })
  const [sender, setSender] = useState("")
  const [problem, setProblem] = useState<"empty" | "nothingToPaste" | null>(null)
  const [result, setResult] = useState<Explanation | null>(null)

  // The engine reads no more than this, and laying out the rest would freeze the screen.
  function setText(text: string) {
    setDraft({ text: text.slice(0, MAX_TEXT_LENGTH), cut: text.length > MAX_TEXT_LENGTH })
    setProblem(null)
  }

  async function paste() {
    const copied = (await readClipboard().catch(() => "")).trim()
    // Added, not swapped in, so that nothing typed is lost.
    if (copied) setText([draft.text.trim(), copied].filter(Boolean).join("\n"))
    else setProblem("nothingToPaste")
  }

  const check = useAction(async () => {
    if (!draft.text.trim()) return setProblem("empty")
    const { filter } = await ruleFiles.load()
    setResult(explainVerdict(draft.text, filter.judge(draft.text, sender.trim() || null)))
  })

  function startOver() {
    setText("")
    setSender("")
    setResult(null)
  }

  return {
    ...draft,
    sender,
    problem,
    result,
    setText,
    setSender,
    paste,
    check,
    startOver,
  }
}

export type MessageCheck = ReturnType<typeof useMessageCheck>
