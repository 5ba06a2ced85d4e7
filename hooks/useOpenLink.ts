import { openURL } from "expo-linking";

import { showToast } from "@/stores/toast";

function openLink(url: string): void {
  openURL(url).catch(() => showToast("링크를 열 수 있는 앱이 없어요"));
}

/** Hands a link to the app that takes it, or to the browser. */
export function useOpenLink(): (url: string) => void {
  return openLink;
}
