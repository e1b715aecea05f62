import { useRouter } from "expo-router"

/** Back, or Home when a link opened this screen first. */
export function useGoBack() {
  const router = useRouter()
  return () => (router.canGoBack() ? router.back() : router.replace("/"))
}
