import axios, { type AxiosRequestConfig } from "axios"
import type { z } from "zod"
import { errorAnswerSchema, INSTALL_ID_HEADER, type ErrorCode } from "../../contract"
import { Problem, type ProblemKind } from "../../types/problem"
import { getInstallId } from "../secrets"

export const TIMEOUT_MS = 10_000

/** Unset in the web preview, whose own origin serves the API. */
export function serverUrl(path: string): string {
  return (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "") + path
}

export async function identity(): Promise<Record<string, string>> {
  return { [INSTALL_ID_HEADER]: await getInstallId() }
}

interface Call<Answer> extends Pick<AxiosRequestConfig, "method" | "params" | "data"> {
  path: string
  answer: z.ZodType<Answer>
  /** Leaves out the install id. */
  anonymous?: boolean
  /** The refusals that mean something to the caller. */
  refusals?: Partial<Record<ErrorCode, ProblemKind>>
}

/** Rejects with a Problem: "offline" for every failure that `refusals` does not name. */
export async function call<Answer>({
  path,
  answer,
  anonymous,
  refusals,
  ...request
}: Call<Answer>): Promise<Answer> {
  const headers = anonymous ? {} : await identity()
  try {
    const response = await axios.request({
      ...request,
      url: serverUrl(path),
      headers,
      timeout: TIMEOUT_MS,
    })
    return answer.parse(response.data)
  } catch (error) {
    const body = axios.isAxiosError(error) && error.response?.data
    const code = errorAnswerSchema.safeParse(body).data?.error
    throw new Problem((code && refusals?.[code]) ?? "offline", error)
  }
}
