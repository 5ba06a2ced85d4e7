import { useRouter } from "expo-router";

/** Leaves the screen. One that was opened by a link, with nothing behind it, leads Home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
